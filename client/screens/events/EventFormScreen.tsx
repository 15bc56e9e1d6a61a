import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { nameOf } from "@shared/rules/catalog";
import { formatDay } from "@shared/rules/days";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Label } from "@/components/Label";
import { Page } from "@/components/Page";
import { Spinner } from "@/components/Spinner";
import { StatusBadge } from "@/components/StatusBadge";
import { badgesOf } from "@/hooks/events/event-badges";
import {
  type EventEditor,
  useEventEditor,
} from "@/hooks/events/useEventEditor";
import { useEventForm } from "@/hooks/events/useEventForm";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";
import type { ScreenProps } from "@/navigation/routes";

import { EventAnswer } from "./EventAnswer";
import { EventFooter } from "./EventFooter";
import { EventNotices, EventRemarks } from "./EventNotices";
import { EventPlace } from "./EventPlace";

const words = wording.events;

function OpenForm({
  editor,
  navigation,
  route,
}: ScreenProps<"EventForm"> & { editor: EventEditor }): ReactElement {
  const open = useEventForm(editor, route.params.field, {
    deleted: navigation.goBack,
    another: ({ program, unit, date, attribute }) =>
      navigation.replace("EventForm", { program, unit, date, attribute }),
  });
  const { event, stored } = open;
  const { catalog, program } = editor.form;
  const page = open.pages[open.page];
  const placed = stored || Boolean(event.unit && event.attribute);
  return (
    <Page
      title={program.displayName}
      subtitle={[formatDay(event.date), nameOf(catalog, event.unit)]
        .filter(Boolean)
        .join(" · ")}
      onBack={() => void open.entry.autosave.flush().then(navigation.goBack)}
      action={
        stored && (
          <IconButton
            icon="trash-2"
            label={words.delete}
            onPress={() => open.remove(false)}
          />
        )
      }
      toolbar={
        <View style={styles.line}>
          <Label variant="overline" tone="muted" style={styles.section}>
            {page?.title ?? (stored ? "" : words.add)}
          </Label>
          {stored &&
            badgesOf(event).map((badge) => (
              <StatusBadge key={badge.word} {...badge} />
            ))}
        </View>
      }
      footer={placed && <EventFooter open={open} />}
      scrollKey={open.page}
    >
      <EventNotices open={open} />
      {open.page === 0 && <EventPlace open={open} />}
      {placed ? (
        page?.fields.map((field) => (
          <EventAnswer key={field.id} open={open} field={field} />
        ))
      ) : (
        <Label tone="muted">{words.placeFirst}</Label>
      )}
      <EventRemarks open={open} />
    </Page>
  );
}

export default function EventFormScreen(
  props: ScreenProps<"EventForm">,
): ReactElement {
  const { value: editor, error } = useEventEditor(props.route.params);
  if (editor) return <OpenForm {...props} editor={editor} />;
  return (
    <Page title={words.title} onBack={props.navigation.goBack}>
      {error || editor === null ? (
        <EmptyState
          icon="alert-triangle"
          title={error ? wording.common.crashTitle : words.gone}
          body={error}
        />
      ) : (
        <Spinner />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.md },
  section: { flex: 1 },
});
