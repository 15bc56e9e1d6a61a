import type { ReactElement } from "react";

import { ActionButton } from "@/components/ActionButton";
import { useSmsSending } from "@/hooks/sms/useSmsSending";
import type { OpenForm } from "@/hooks/useAggregateForm";
import { wording } from "@/constants/wording";

import { SmsSheet } from "./SmsSheet";

/** The form's footer button, and its sheet. */
export function SendBySms({ open }: { open: OpenForm }): ReactElement {
  const sending = useSmsSending(open.form, open.latest);
  return (
    <>
      <ActionButton
        inRow
        kind="secondary"
        label={wording.sms.send}
        onPress={sending.begin}
      />
      {sending.progress && (
        <SmsSheet sending={sending} progress={sending.progress} />
      )}
    </>
  );
}
