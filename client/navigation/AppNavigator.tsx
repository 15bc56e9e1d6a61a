import type { ReactElement } from "react";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { usePalette } from "@/hooks/presentation/usePalette";
import PickerScreen from "@/screens/aggregate/PickerScreen";
import FormScreen from "@/screens/aggregate/FormScreen";
import SignInScreen from "@/screens/SignInScreen";
import { wording } from "@/constants/wording";

import {
  CompletenessScreen,
  DrillDownScreen,
  EventFormScreen,
  EventListScreen,
  ProgramsScreen,
  ReportScreen,
  ReportsScreen,
  SettingsScreen,
} from "./later-screens";
import type { Routes } from "./routes";
import { screenLayout } from "./screen-layout";
import TabsNavigator from "./TabsNavigator";

const Stack = createNativeStackNavigator<Routes>();

export default function AppNavigator({
  signedIn,
}: {
  signedIn: boolean;
}): ReactElement {
  const { page, isDark } = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: page },
  };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ formatter: () => wording.common.appName }}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
      >
        {signedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabsNavigator} />
            <Stack.Screen name="Picker" component={PickerScreen} />
            <Stack.Screen name="Form" component={FormScreen} />
            <Stack.Screen name="Programs" component={ProgramsScreen} />
            <Stack.Screen name="EventList" component={EventListScreen} />
            <Stack.Screen name="EventForm" component={EventFormScreen} />
            <Stack.Screen name="DrillDown" component={DrillDownScreen} />
            <Stack.Screen name="Completeness" component={CompletenessScreen} />
            <Stack.Screen name="Reports" component={ReportsScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
