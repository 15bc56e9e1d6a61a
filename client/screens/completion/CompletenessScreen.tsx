import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { FlashList } from "@shopify/flash-list";

import { nameOf } from "@shared/rules/catalog";
import type { ExpectedReport, GridCell } from "@shared/rules/completion-grid";

import { ActionButton } from "@/components/ActionButton";
import { ChoiceSheet } from "@/components/ChoiceSheet";
import { CompletenessRow } from "@/components/completion/CompletenessRow";
import { REPORT_LOOKS } from "@/components/completion/report-looks";
import { EmptyState } from "@/components/EmptyState";
import { Label } from "@/components/Label";
import { Page } from "@/components/Page";
import { Spinner } from "@/components/Spinner";
import {
  type Completeness,
  useCompleteness,
} from "@/hooks/completion/useCompleteness";
import { useSession } from "@/hooks/useSession";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { CONTENT_WIDTH, space } from "@/constants/tokens";
import { wording } from "@/constants/wording";
import type { ScreenProps } from "@/navigation/routes";

import { CompletenessFilters } from "./CompletenessFilters";

const words = wording.completion.grid;

/** Fits the word "downloaded" at the usual text size. */
const COLUMN_WIDTH = 78;

function Download({ view }: { view: Completeness }): ReactElement {
  const { online, progress, problem } = useSyncStatus();
  const note = online ? problem : words.connect;
  return (
    <>
      {note ? (
        <Label variant="caption" tone="warning" role="status">
          {note}
        </Label>
      ) : null}
      {online && (
        <ActionButton
          kind="secondary"
          icon="download-cloud"
          label={
            progress ? wording.sync.stages[progress.stage] : words.download
          }
          disabled={progress !== null}
          onPress={view.download}
        />
      )}
    </>
  );
}

function Nothing({ view }: { view: Completeness }): ReactElement {
  if (!view.dataSet)
    return (
      <EmptyState
        icon="inbox"
        title={wording.picker.noForms}
        body={wording.picker.noFormsHelp}
      />
    );
  if (view.error)
    return (
      <EmptyState
        icon="alert-triangle"
        title={words.cannotRead}
        body={view.error}
      />
    );
  if (!view.rows) return <Spinner />;
  if (view.lacksDownload)
    return (
      <EmptyState
        icon="download-cloud"
        title={words.unknown}
        body={words.unknownBody}
      />
    );
  return view.filter.missingOnly ? (
    <EmptyState
      icon="check-circle"
      title={words.noneMissing}
      body={words.noneMissingBody}
    />
  ) : (
    <EmptyState icon="map-pin" title={words.noUnits} body={words.noUnitsBody} />
  );
}

export default function CompletenessScreen({
  navigation,
}: ScreenProps<"Completeness">): ReactElement {
  const { catalog } = useSession();
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, CONTENT_WIDTH) - 2 * space.lg;
  const view = useCompleteness(
    Math.max(2, Math.floor(room / (COLUMN_WIDTH * fontScale))),
  );
  const { rows, filter, dataSet, unit, lacksDownload } = view;
  const [choices, setChoices] = useState<ExpectedReport[] | null>(null);
  const open = useCallback(
    ({ reports }: Pick<GridCell, "reports">) => {
      const [only, second] = reports;
      setChoices(second ? reports : null);
      if (only && !second) navigation.navigate("Form", { form: only.form });
    },
    [navigation],
  );
  const canShare = filter.missingOnly && (rows?.length ?? 0) > 0;
  const footer = (lacksDownload || canShare) && (
    <>
      {lacksDownload && <Download view={view} />}
      {canShare && (
        <ActionButton icon="share-2" label={words.share} onPress={view.share} />
      )}
    </>
  );
  return (
    <Page
      title={words.title}
      subtitle={unit?.displayName}
      onBack={navigation.goBack}
      toolbar={dataSet && <CompletenessFilters view={view} />}
      footer={footer}
      scrolls={!rows?.length}
    >
      {rows?.length ? (
        <FlashList
          data={rows}
          keyExtractor={(row) => `${row.kind}/${row.unit.id}`}
          getItemType={({ kind }) => kind}
          renderItem={({ item }) => (
            <CompletenessRow row={item} onOpen={open} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      ) : (
        <Nothing view={view} />
      )}
      {choices && (
        <ChoiceSheet
          title={words.chooseReport}
          choices={choices.map(({ form, state }) => ({
            id: form.attribute,
            label: nameOf(catalog, form.attribute),
            badges: [REPORT_LOOKS[state]],
          }))}
          onChoose={(id) =>
            open({
              reports: choices.filter(({ form }) => form.attribute === id),
            })
          }
          onClose={() => setChoices(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
