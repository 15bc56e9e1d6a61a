import { type ReactElement, useState } from "react";
import { useNavigation } from "@react-navigation/native";

import { formId } from "@shared/rules/due";

import { REPORT_LOOKS } from "@/components/completion/report-looks";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { useDueForms } from "@/hooks/completion/useDueForms";
import { wording } from "@/constants/wording";
import type { Navigation } from "@/navigation/routes";

const words = wording.completion.due;
const AT_FIRST = 5;

/** What the user's own facility has still to report, and the forms left reopened. */
export function DueList(): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const { due, error } = useDueForms();
  const [showAll, setShowAll] = useState(false);
  if (error)
    return (
      <Notice
        icon="alert-triangle"
        tone="error"
        title={words.title}
        body={error}
      />
    );
  if (!due) return null;
  const shown = showAll ? due : due.slice(0, AT_FIRST);
  return (
    <RowGroup title={words.title}>
      {due.length === 0 && <Row icon="check-circle" title={words.none} />}
      {shown.map(
        ({ form, dataSet, place, reopened, started, daysLeft, daysToLock }) => {
          const timing = [
            reopened && words.reopened,
            words.timing(daysLeft),
            daysToLock && words.locks(daysToLock),
          ];
          const icon = daysLeft < 0 ? "clock" : "calendar";
          return (
            <Row
              key={formId(form)}
              icon={reopened ? "rotate-ccw" : icon}
              caption={place}
              title={dataSet.displayName}
              detail={timing.filter(Boolean).join(" · ")}
              detailTone={daysLeft <= 0 || reopened ? "warning" : "muted"}
              badges={started && !reopened ? [REPORT_LOOKS.started] : []}
              onPress={() => navigation.navigate("Form", { form })}
            />
          );
        },
      )}
      {shown.length < due.length && (
        <Row
          title={words.showAll(due.length)}
          tone="accent"
          trailing={null}
          onPress={() => setShowAll(true)}
        />
      )}
    </RowGroup>
  );
}
