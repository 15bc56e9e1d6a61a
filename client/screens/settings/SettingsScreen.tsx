import { type ReactElement, useState } from "react";

import { ChoiceSheet } from "@/components/ChoiceSheet";
import { Label } from "@/components/Label";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { TextField } from "@/components/TextField";
import { useSettings } from "@/hooks/settings/useSettings";
import type { PaletteName } from "@/constants/palettes";
import { wording } from "@/constants/wording";
import type { ScreenProps } from "@/navigation/routes";

import { ExportRows } from "./ExportRows";
import { SwitchRow } from "./SwitchRow";

const words = wording.settings;

export default function SettingsScreen({
  navigation,
}: ScreenProps<"Settings">): ReactElement {
  const {
    gateway,
    autoSync,
    intervals,
    changeAutoSync,
    palette,
    choosePalette,
  } = useSettings();
  const [select, setSelect] = useState<"interval" | "palette" | null>(null);
  const close = (): void => setSelect(null);
  return (
    <Page title={words.title} onBack={navigation.goBack}>
      <RowGroup title={words.sms}>
        <Panel>
          <TextField
            label={words.gateway}
            inputMode="tel"
            value={gateway.text}
            error={gateway.invalid ? words.badGateway : undefined}
            onChangeText={gateway.type}
            onBlur={gateway.leave}
          />
          <Label variant="caption" tone="muted">
            {words.gatewayHint}
          </Label>
        </Panel>
      </RowGroup>
      <RowGroup title={words.sync}>
        <SwitchRow
          icon="refresh-cw"
          title={words.autoSync}
          detail={autoSync.enabled ? words.autoSyncOn : words.autoSyncOff}
          on={autoSync.enabled}
          onChange={(enabled) => changeAutoSync({ enabled })}
        />
        <Row
          icon="clock"
          caption={words.interval}
          title={words.every(autoSync.minutes)}
          disabled={!autoSync.enabled}
          onPress={() => setSelect("interval")}
        />
      </RowGroup>
      <RowGroup title={words.look}>
        <Row
          icon="sun"
          caption={words.palette}
          title={words.palettes[palette]}
          onPress={() => setSelect("palette")}
        />
      </RowGroup>
      <ExportRows />

      {select === "interval" && (
        <ChoiceSheet
          title={words.interval}
          chosen={[String(autoSync.minutes)]}
          choices={intervals.map((minutes) => ({
            id: String(minutes),
            label: words.every(minutes),
          }))}
          onChoose={(id) => {
            changeAutoSync({ minutes: Number(id) });
            close();
          }}
          onClose={close}
        />
      )}
      {select === "palette" && (
        <ChoiceSheet
          title={words.palette}
          chosen={[palette]}
          choices={Object.entries(words.palettes).map(([id, label]) => ({
            id,
            label,
          }))}
          onChoose={(id) => {
            choosePalette(id as PaletteName);
            close();
          }}
          onClose={close}
        />
      )}
    </Page>
  );
}
