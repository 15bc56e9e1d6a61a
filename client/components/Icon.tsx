import type { ReactElement } from "react";
import Feather from "@expo/vector-icons/Feather";

import { usePalette } from "@/hooks/presentation/usePalette";
import type { Tone } from "@/constants/palettes";
import type { IconName } from "@/constants/statuses";

type IconProps = { name: IconName; size?: number; tone?: Tone };

/** Always decoration: the words beside it, or its button's name, carry the meaning. */
export function Icon({
  name,
  size = 20,
  tone = "text",
}: IconProps): ReactElement {
  return (
    <Feather name={name} size={size} color={usePalette()[tone]} aria-hidden />
  );
}
