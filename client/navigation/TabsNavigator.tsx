import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";

import { Icon } from "@/components/Icon";
import { usePalette } from "@/hooks/presentation/usePalette";
import HomeScreen from "@/screens/home/HomeScreen";
import SyncScreen from "@/screens/sync/SyncScreen";
import type { IconName } from "@/constants/statuses";
import { font } from "@/constants/tokens";
import { wording } from "@/constants/wording";

import { DashboardScreen } from "./later-screens";
import type { TabRoutes } from "./routes";
import { screenLayout } from "./screen-layout";

const Tabs = createBottomTabNavigator<TabRoutes>();

const tab = (title: string, icon: IconName): BottomTabNavigationOptions => ({
  title,
  tabBarIcon: ({ focused }) => (
    <Icon name={icon} size={22} tone={focused ? "accent" : "muted"} />
  ),
});

export default function TabsNavigator(): ReactElement {
  const { page, accent, muted, divider } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: accent,
        tabBarInactiveTintColor: muted,
        tabBarLabelStyle: {
          fontFamily: font.medium,
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: {
          backgroundColor: page,
          borderColor: divider,
          height: 58 + bottom,
        },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={tab(wording.home.tab, "home")}
      />
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={tab(wording.home.tiles.dashboard, "bar-chart-2")}
      />
      <Tabs.Screen
        name="Sync"
        component={SyncScreen}
        options={tab(wording.sync.title, "refresh-cw")}
      />
    </Tabs.Navigator>
  );
}
