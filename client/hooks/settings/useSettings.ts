import { useState, useSyncExternalStore } from "react";

import { readGatewayNumber } from "@shared/rules/sms/gateway";

import { useRecord, useSession } from "@/hooks/useSession";
import { inBackground } from "@/lib/actions/trouble";
import { PALETTE } from "@/lib/storage/device-store";
import {
  AUTO_SYNC,
  AUTO_SYNC_MINUTES,
  GATEWAY_NUMBER,
} from "@/lib/storage/settings";
import { currentDevice } from "@/lib/stores/session";
import type { PaletteName } from "@/constants/palettes";

type AutoSync = typeof AUTO_SYNC.initial;

interface Settings {
  gateway: {
    text: string;
    invalid: boolean;
    type(text: string): void;
    leave(): void;
  };
  autoSync: AutoSync;
  intervals: number[];
  changeAutoSync(change: Partial<AutoSync>): void;
  palette: PaletteName;
  choosePalette(name: PaletteName): void;
}

export function useSettings(): Settings {
  const { records } = useSession().store;
  const device = currentDevice().records;
  const [text, setText] = useState(useRecord(GATEWAY_NUMBER));
  const [left, setLeft] = useState(false);
  return {
    gateway: {
      text,
      // Too few digits is no mistake while they are still being typed.
      invalid:
        readGatewayNumber(text) === null &&
        (left || !/^\+?\d{0,2}$/.test(text)),
      type(typed) {
        setText(typed);
        setLeft(false);
        // Never a half-typed number from before: health data would go to a stranger.
        inBackground(
          records.set(GATEWAY_NUMBER, readGatewayNumber(typed) ?? ""),
        );
      },
      leave: () => setLeft(true),
    },
    autoSync: useRecord(AUTO_SYNC),
    intervals: AUTO_SYNC_MINUTES,
    changeAutoSync: (change) =>
      inBackground(
        records.update(AUTO_SYNC, (known) => ({ ...known, ...change })),
      ),
    palette: useSyncExternalStore(device.subscribe, () => device.get(PALETTE)),
    choosePalette: (name) => inBackground(device.set(PALETTE, name)),
  };
}
