import { type ReactElement, useState } from "react";

import { assignedDataSets } from "@shared/rules/units";

import { BottomSheet } from "@/components/BottomSheet";
import { ButtonRow } from "@/components/ButtonRow";
import { IconButton } from "@/components/IconButton";
import { Page } from "@/components/Page";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Tile } from "@/components/Tile";
import { useSession } from "@/hooks/useSession";
import { accountActions } from "@/hooks/useSyncStatus";
import { DueList } from "@/screens/completion/DueList";
import { wording } from "@/constants/wording";
import type { TabProps } from "@/navigation/routes";

import { ClockNotice } from "./ClockNotice";
import { OfflineScope } from "./OfflineScope";
import { SyncBanner } from "./SyncBanner";

const words = wording.home;
const { tiles } = words;

export default function HomeScreen({
  navigation,
}: TabProps<"Home">): ReactElement {
  const { profile, catalog, account } = useSession();
  const [menuOpen, setMenuOpen] = useState(false);
  const units = profile.organisationUnits.flatMap(
    (id) => catalog.organisationUnits.get(id)?.displayName ?? [],
  );
  function openSettings(): void {
    setMenuOpen(false);
    navigation.navigate("Settings");
  }
  return (
    <Page
      title={profile.displayName || profile.username}
      subtitle={units.join(", ")}
      action={
        <IconButton
          icon="menu"
          label={words.menu}
          onPress={() => setMenuOpen(true)}
        />
      }
    >
      <SyncBanner />
      <ClockNotice />
      <OfflineScope />
      <ButtonRow>
        <Tile
          icon="grid"
          title={tiles.aggregate}
          detail={tiles.aggregateDetail(assignedDataSets(catalog).length)}
          onPress={() => navigation.navigate("Picker")}
        />
        <Tile
          icon="clipboard"
          title={tiles.events}
          detail={tiles.eventsDetail(catalog.programs.size)}
          onPress={() => navigation.navigate("Programs")}
        />
        <Tile
          icon="bar-chart-2"
          title={tiles.dashboard}
          detail={tiles.dashboardDetail}
          onPress={() => navigation.navigate("Dashboard")}
        />
        <Tile
          icon="file-text"
          title={tiles.reports}
          detail={tiles.reportsDetail}
          onPress={() => navigation.navigate("Reports")}
        />
        <Tile
          icon="refresh-cw"
          title={tiles.sync}
          detail={tiles.syncDetail}
          onPress={() => navigation.navigate("Sync")}
        />
      </ButtonRow>
      <DueList />
      {menuOpen && (
        <BottomSheet title={words.menu} onClose={() => setMenuOpen(false)}>
          <RowGroup>
            <Row
              icon="user"
              title={profile.username}
              detail={account.baseUrl}
            />
            <Row
              icon="settings"
              title={words.settings}
              onPress={openSettings}
            />
            <Row
              icon="log-out"
              tone="error"
              title={words.signOut}
              trailing={null}
              onPress={accountActions.signOut}
            />
          </RowGroup>
        </BottomSheet>
      )}
    </Page>
  );
}
