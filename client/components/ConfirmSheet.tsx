import type { ReactElement } from "react";

import { wording } from "@/constants/wording";

import { ActionButton } from "./ActionButton";
import { BottomSheet } from "./BottomSheet";
import { Label } from "./Label";

type ConfirmSheetProps = {
  title: string;
  body: string;
  action: string;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  body,
  action,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Label>{body}</Label>
      <ActionButton kind="danger" label={action} onPress={onConfirm} />
      <ActionButton
        kind="secondary"
        label={wording.common.cancel}
        onPress={onClose}
      />
    </BottomSheet>
  );
}
