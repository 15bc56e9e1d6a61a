import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Page } from "@/components/Page";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Spinner } from "@/components/Spinner";
import { usePrograms } from "@/hooks/events/usePrograms";
import { wording } from "@/constants/wording";
import type { ScreenProps } from "@/navigation/routes";

export default function ProgramsScreen({
  navigation,
}: ScreenProps<"Programs">): ReactElement {
  const { value: programs, error } = usePrograms();
  return (
    <Page title={wording.events.title} onBack={navigation.goBack}>
      {error ? (
        <EmptyState
          icon="alert-triangle"
          title={wording.common.crashTitle}
          body={error}
        />
      ) : (
        !programs && <Spinner />
      )}
      {programs?.length === 0 && (
        <EmptyState
          icon="inbox"
          title={wording.picker.noForms}
          body={wording.picker.noFormsHelp}
        />
      )}
      {programs && programs.length > 0 && (
        <RowGroup>
          {programs.map(({ id, name, open, completed, unsent }) => (
            <Row
              key={id}
              icon="clipboard"
              title={name}
              detail={wording.events.counts(open, completed, unsent)}
              onPress={() => navigation.navigate("EventList", { program: id })}
            />
          ))}
        </RowGroup>
      )}
    </Page>
  );
}
