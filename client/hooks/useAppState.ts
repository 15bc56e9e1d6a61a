import { useEffect, useSyncExternalStore } from "react";
import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular";
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";

import { startApp } from "@/lib/actions/start-app";
import { reportTrouble } from "@/lib/actions/trouble";
import { PALETTE } from "@/lib/storage/device-store";
import { type SessionState, useSessionState } from "@/lib/stores/session";
import { useSyncState } from "@/lib/stores/sync-state";
import { type Palette, PALETTES } from "@/constants/palettes";
import { font } from "@/constants/tokens";

export type Startup = NonNullable<SessionState["startup"]>;

interface AppState {
  startup: Startup | null;
  account: string | undefined;
  palette: Palette;
  online: boolean;
}

const FONTS = {
  [font.regular]: Nunito_400Regular,
  [font.medium]: Nunito_600SemiBold,
  [font.bold]: Nunito_700Bold,
  ...Feather.font,
};

const neverChanges = (): (() => void) => () => undefined;

/** Starts the app, and gives what its frame needs. */
export function useAppState(): AppState {
  useEffect(startApp, []);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  useEffect(() => {
    if (fontError) reportTrouble(fontError);
  }, [fontError]);
  const { startup, session, device } = useSessionState();
  const palette = useSyncExternalStore(
    device?.records.subscribe ?? neverChanges,
    () => device?.records.get(PALETTE) ?? PALETTE.initial,
  );
  return {
    startup: fontsLoaded || fontError ? startup : { state: "starting" },
    account: session?.account.id,
    palette: PALETTES[palette],
    online: useSyncState((state) => state.online),
  };
}
