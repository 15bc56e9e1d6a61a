import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { StatusBar } from "expo-status-bar";

import { CrashGuard } from "@/components/CrashGuard";
import { KeyboardHost } from "@/components/Scroller";
import { OnlineContext } from "@/hooks/presentation/useOnline";
import { PaletteContext } from "@/hooks/presentation/usePalette";
import { useAppState } from "@/hooks/useAppState";
import AppNavigator from "@/navigation/AppNavigator";
import { PasswordPrompt } from "@/screens/PasswordPrompt";
import StartupScreen from "@/screens/StartupScreen";
import { TroubleBanner } from "@/screens/TroubleBanner";

export default function App(): ReactElement {
  const { startup, account, palette, online } = useAppState();
  return (
    <SafeAreaProvider>
      <KeyboardHost>
        <PaletteContext value={palette}>
          <OnlineContext value={online}>
            <View style={[styles.app, { backgroundColor: palette.page }]}>
              <StatusBar style={palette.isDark ? "light" : "dark"} />
              <CrashGuard>
                {/* Keyed, so that no screen outlives the account that it shows. */}
                {startup ? (
                  <StartupScreen {...startup} />
                ) : (
                  <AppNavigator
                    key={account}
                    signedIn={account !== undefined}
                  />
                )}
                {account && <PasswordPrompt />}
                <TroubleBanner />
              </CrashGuard>
            </View>
          </OnlineContext>
        </PaletteContext>
      </KeyboardHost>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
