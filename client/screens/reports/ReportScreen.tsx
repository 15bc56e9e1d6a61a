import type { ReactElement } from "react";

import { ActionButton } from "@/components/ActionButton";
import { ButtonRow } from "@/components/ButtonRow";
import { EmptyState } from "@/components/EmptyState";
import { Label } from "@/components/Label";
import { Page } from "@/components/Page";
import { ReportView } from "@/components/reports/ReportView";
import { Spinner } from "@/components/Spinner";
import { useReport } from "@/hooks/reports/useReport";
import { useSession } from "@/hooks/useSession";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { wording } from "@/constants/wording";
import type { ScreenProps } from "@/navigation/routes";

import { ReportSelects } from "./ReportSelects";

const words = wording.reports;

function Download({ onPress }: { onPress: () => void }): ReactElement {
  const { online, progress, problem } = useSyncStatus();
  return (
    <>
      {problem && (
        <Label variant="caption" tone="warning" role="status">
          {problem}
        </Label>
      )}
      <ActionButton
        kind="secondary"
        icon="download"
        label={progress ? words.downloading : words.download}
        disabled={!online || progress !== null}
        onPress={onPress}
      />
    </>
  );
}

export default function ReportScreen({
  navigation,
  route: { params },
}: ScreenProps<"Report">): ReactElement {
  const units = useSession().catalog.organisationUnits;
  const [onlyUnit] = units.size === 1 ? units.keys() : [];
  const { unit = onlyUnit, period } = params;
  const { template, filled, error, print, share, download } = useReport(
    params.report,
    unit,
    period,
  );

  function content(): ReactElement {
    if (!template) return <EmptyState icon="file-text" title={words.gone} />;
    if (error) return <EmptyState icon="alert-circle" title={error} />;
    if (filled) return <ReportView title={template.name} html={filled.html} />;
    if (unit && period) return <Spinner />;
    return (
      <EmptyState
        icon="file-text"
        title={words.choose}
        body={words.chooseHelp}
      />
    );
  }

  return (
    <Page
      title={template?.name ?? words.title}
      onBack={navigation.goBack}
      scrolls={!filled}
      toolbar={
        template && (
          <ReportSelects
            template={template}
            unit={unit}
            period={period}
            onChange={navigation.setParams}
          />
        )
      }
      footer={
        filled && (
          <>
            {!filled.downloaded && <Download onPress={download} />}
            <ButtonRow>
              <ActionButton
                inRow
                kind="secondary"
                icon="printer"
                label={words.print}
                onPress={print}
              />
              <ActionButton
                inRow
                icon="share"
                label={words.share}
                onPress={share}
              />
            </ButtonRow>
          </>
        )
      }
    >
      {content()}
    </Page>
  );
}
