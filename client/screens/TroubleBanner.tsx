import type { ReactElement } from "react";

import { ActionButton } from "@/components/ActionButton";
import { BottomSheet } from "@/components/BottomSheet";
import { Label } from "@/components/Label";
import { useTrouble } from "@/hooks/useTrouble";
import { wording } from "@/constants/wording";

/** The error of work that no screen was waiting for. */
export function TroubleBanner(): ReactElement | null {
  const { trouble, dismiss } = useTrouble();
  if (!trouble) return null;
  return (
    <BottomSheet title={wording.common.crashTitle} onClose={dismiss}>
      <Label role="alert">{trouble}</Label>
      <ActionButton label={wording.common.dismiss} onPress={dismiss} />
    </BottomSheet>
  );
}
