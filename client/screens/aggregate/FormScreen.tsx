import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { EmptyState } from "@/components/EmptyState";
import { ElementCard } from "@/components/form/ElementCard";
import { Label } from "@/components/Label";
import { Page } from "@/components/Page";
import { Spinner } from "@/components/Spinner";
import { StatusBadge } from "@/components/StatusBadge";
import { useAggregateForm } from "@/hooks/useAggregateForm";
import { useSession } from "@/hooks/useSession";
import { CONTENT_WIDTH, space } from "@/constants/tokens";
import { wording } from "@/constants/wording";
import type { ScreenProps } from "@/navigation/routes";

import { FormFooter } from "./FormFooter";
import { FormNotices } from "./FormNotices";

const words = wording.form;

export default function FormScreen({
  navigation,
  route,
}: ScreenProps<"Form">): ReactElement {
  const { catalog } = useSession();
  const { width, fontScale } = useWindowDimensions();
  const form = useAggregateForm(route.params.form, route.params.cell);
  if (form.state !== "open") {
    return (
      <Page title={wording.picker.title} onBack={navigation.goBack}>
        {form.state === "loading" && <Spinner />}
        {form.state === "gone" && (
          <EmptyState icon="inbox" title={words.gone} body={words.goneHelp} />
        )}
        {form.state === "failed" && (
          <EmptyState
            icon="alert-triangle"
            title={wording.common.crashTitle}
            body={form.message}
          />
        )}
      </Page>
    );
  }

  const { open } = form;
  const page = open.layout.pages[open.page];
  const { leaving, autosave } = open.entry;
  const toolbar = (
    <View style={styles.line}>
      <Label variant="overline" tone="muted" style={styles.section}>
        {page?.title}
      </Label>
      {open.badges.map((badge) => (
        <StatusBadge key={badge.word} {...badge} />
      ))}
    </View>
  );
  return (
    <Page
      title={open.dataSet.displayName}
      subtitle={open.place}
      onBack={() => void autosave.flush().then(navigation.goBack)}
      toolbar={toolbar}
      footer={<FormFooter open={open} />}
      scrollKey={open.page}
    >
      <FormNotices open={open} />
      {!page && <EmptyState icon="inbox" title={words.noFields} />}
      {page?.rows.map((row) => (
        <ElementCard
          key={row.field.element.id}
          row={row}
          views={open.viewsOf(row)}
          total={open.totalOf(row)}
          room={(Math.min(width, CONTENT_WIDTH) - space.huge) / fontScale}
          readOnly={open.readOnly}
          catalog={catalog}
          handlers={open.handlers}
        />
      ))}
      {leaving && (
        <ConfirmSheet
          title={words.leaveTitle}
          body={words.leaveBody}
          action={words.leave}
          onConfirm={leaving.confirm}
          onClose={leaving.cancel}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.md },
  section: { flex: 1 },
});
