import type { ReactElement } from "react";

import { nameOf } from "@shared/rules/catalog";
import { spanFromId } from "@shared/rules/charts/ranges";
import { periodName, periodOf } from "@shared/rules/periods";

import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { Label } from "@/components/Label";
import { Notice } from "@/components/Notice";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Spinner } from "@/components/Spinner";
import { RankedRows } from "@/components/charts/RankedRows";
import { useDrillDown } from "@/hooks/dashboard/useDrillDown";
import { useSession } from "@/hooks/useSession";
import { wording } from "@/constants/wording";
import type { ScreenProps } from "@/navigation/routes";

const words = wording.dashboard;

/** `unit` may list several ids with commas, and `period` may be `<first day>/<last day>`. */
export default function DrillDownScreen({
  navigation,
  route: { params },
}: ScreenProps<"DrillDown">): ReactElement {
  const { catalog } = useSession();
  const scope = {
    units: params.unit.split(","),
    span: spanFromId(params.period),
  };
  const { series, title, place, error, shown } = useDrillDown(
    params.card,
    params.series,
    scope,
  );
  const partnerOf = (dataSet: string, attribute: string): string | undefined =>
    catalog.categoryCombos.get(
      catalog.dataSets.get(dataSet)?.categoryCombo ?? "",
    )?.isDefault
      ? undefined
      : nameOf(catalog, attribute);

  return (
    <Page
      title={title ?? words.title}
      subtitle={place}
      onBack={navigation.goBack}
    >
      {!series && <EmptyState icon="bar-chart-2" title={words.cardGone} />}
      {error && (
        <Notice
          icon="alert-triangle"
          tone="error"
          title={words.cannotRead}
          body={error}
        />
      )}
      {series && !shown && !error && <Spinner />}
      {shown && (
        <>
          <Panel>
            <Label variant="display" tone="accent">
              {shown.text}
            </Label>
            {shown.details.length > 0 && (
              <Label variant="small" tone="muted">
                {shown.details.join("\n")}
              </Label>
            )}
          </Panel>
          <RankedRows
            title={words.byUnit}
            parts={shown.units}
            onPress={(unit) =>
              navigation.push("DrillDown", { ...params, unit })
            }
          />
          <RankedRows title={words.byCombo} parts={shown.combos} />
          {shown.sources.length > 0 && (
            <RowGroup title={words.sources}>
              {shown.sources.map(({ form, cell }, at) => (
                <Row
                  key={at}
                  icon="file-text"
                  title={nameOf(catalog, form.dataSet)}
                  detail={[
                    periodName(periodOf(form.period)),
                    partnerOf(form.dataSet, form.attribute),
                  ]
                    .filter(Boolean)
                    .join(" · ")}
                  onPress={() => navigation.push("Form", { form, cell })}
                />
              ))}
            </RowGroup>
          )}
          {series?.kind === "events" && scope.units.length === 1 && (
            <ActionButton
              icon="list"
              label={words.openEvents}
              onPress={() =>
                navigation.push("EventList", {
                  program: series.id,
                  unit: params.unit,
                  from: scope.span.start,
                  to: scope.span.end,
                })
              }
            />
          )}
        </>
      )}
    </Page>
  );
}
