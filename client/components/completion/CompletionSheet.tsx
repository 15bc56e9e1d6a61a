import type { ReactElement } from "react";

import { ActionButton } from "@/components/ActionButton";
import { BottomSheet } from "@/components/BottomSheet";
import { Label } from "@/components/Label";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { wording } from "@/constants/wording";

/** One thing that stands between a form and its completion. */
export interface CompletionIssue {
  title: string;
  detail: string;
  /** The server would refuse, so "Complete anyway" is not offered. */
  blocks: boolean;
  /** The field to jump to. */
  field?: string;
}

type CompletionSheetProps = {
  /** With none, the sheet asks about completing an empty form. */
  issues: CompletionIssue[];
  onJump: (field: string) => void;
  onComplete: () => void;
  onClose: () => void;
};

const words = wording.completion;

export function CompletionSheet({
  issues,
  onJump,
  onComplete,
  onClose,
}: CompletionSheetProps): ReactElement {
  const blocking = issues.filter(({ blocks }) => blocks).length;
  const checkTitle =
    issues.length > 0 ? words.warned(issues.length) : words.emptyTitle;
  const footer = (
    <>
      <ActionButton label={words.keepEditing} onPress={onClose} />
      {blocking === 0 && (
        <ActionButton
          kind="secondary"
          label={words.completeAnyway}
          onPress={onComplete}
        />
      )}
    </>
  );
  return (
    <BottomSheet
      title={blocking > 0 ? words.blocked(blocking) : checkTitle}
      footer={footer}
      onClose={onClose}
    >
      {issues.length === 0 ? (
        <Label>{words.emptyBody}</Label>
      ) : (
        <RowGroup>
          {issues.map(({ title, detail, blocks, field }, at) => (
            <Row
              key={at}
              icon={blocks ? "x-octagon" : "alert-triangle"}
              title={title}
              detail={detail}
              detailTone={blocks ? "error" : "warning"}
              onPress={field ? () => onJump(field) : undefined}
            />
          ))}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
