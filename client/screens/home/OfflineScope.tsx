import { type ReactElement, useState } from "react";

import { MAX_OFFLINE_UNITS } from "@shared/rules/coverage";

import { ActionButton } from "@/components/ActionButton";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { UnitSheet } from "@/components/UnitSheet";
import { useOfflineScope } from "@/hooks/useOfflineScope";
import { useSession } from "@/hooks/useSession";
import { wording } from "@/constants/wording";

const words = wording.home.scope;

/** Asks a user with many units which to keep offline. `changeable` also shows a choice once made. */
export function OfflineScope({
  changeable,
}: {
  changeable?: boolean;
}): ReactElement | null {
  const { catalog } = useSession();
  const scope = useOfflineScope();
  const [choosing, setChoosing] = useState(false);
  if (!scope || (scope.kept && !changeable)) return null;
  const open = (): void => setChoosing(true);
  return (
    <>
      {scope.kept ? (
        <RowGroup title={words.group}>
          <Row
            icon="download-cloud"
            title={scope.kept.name}
            detail={words.units(scope.kept.units)}
            onPress={open}
          />
        </RowGroup>
      ) : (
        <Notice
          icon="download-cloud"
          tone="warning"
          title={words.title}
          body={words.body(catalog.organisationUnits.size, MAX_OFFLINE_UNITS)}
        >
          <ActionButton label={words.action} onPress={open} />
        </Notice>
      )}
      {choosing && (
        <UnitSheet
          title={words.title}
          catalog={catalog}
          units={scope.candidates}
          chosen={scope.kept?.id}
          onChoose={(unit) => {
            setChoosing(false);
            scope.choose(unit);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
