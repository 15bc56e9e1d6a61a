import type { ReactElement } from "react";

import type { Template } from "@shared/rules/reports/templates";

import { EmptyState } from "@/components/EmptyState";
import { Page } from "@/components/Page";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { useReportList } from "@/hooks/reports/useReportList";
import { wording } from "@/constants/wording";
import type { ScreenProps } from "@/navigation/routes";

const words = wording.reports;

export default function ReportsScreen({
  navigation,
}: ScreenProps<"Reports">): ReactElement {
  const { standard, totals } = useReportList();
  const rowOf = ({ id, name, operands }: Template): ReactElement =>
    operands.length > 0 ? (
      <Row
        key={id}
        icon="file-text"
        title={name}
        onPress={() => navigation.navigate("Report", { report: id })}
      />
    ) : (
      <Row key={id} icon="cloud" title={name} detail={words.needsServer} />
    );
  return (
    <Page title={words.title} onBack={navigation.goBack}>
      {standard.length > 0 && (
        <RowGroup title={words.standard}>{standard.map(rowOf)}</RowGroup>
      )}
      {totals.length > 0 && (
        <RowGroup title={words.totals}>{totals.map(rowOf)}</RowGroup>
      )}
      {standard.length + totals.length === 0 && (
        <EmptyState icon="file-text" title={words.none} body={words.noneHelp} />
      )}
    </Page>
  );
}
