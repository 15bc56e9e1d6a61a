import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { FormRef } from "@shared/models/sheet";

export type TabRoutes = {
  Home: undefined;
  Dashboard: undefined;
  Sync: undefined;
};

export type Routes = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Picker: undefined;
  /** `cell` is the key of a cell to go to. */
  Form: { form: FormRef; cell?: string };
  Programs: undefined;
  /** The rest are filters to start with: a unit's subtree, and days as `yyyy-MM-dd`. */
  EventList: { program: string; unit?: string; from?: string; to?: string };
  /** Without `event`, a new one, perhaps at a given unit, date and attribute combo. */
  EventForm: {
    program: string;
    /** `page` is the name of the stored page that holds it. */
    event?: { page: string; id: string };
    /** The data element to go to. */
    field?: string;
    unit?: string;
    date?: string;
    attribute?: string;
  };
  /** One series of a card, at a unit and period. */
  DrillDown: { card: string; series: number; unit: string; period: string };
  Completeness: undefined;
  Reports: undefined;
  Report: { report: string; unit?: string; period?: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<Routes>
>;

/** For `useNavigation` in the parts of a screen. */
export type Navigation = NativeStackScreenProps<Routes>["navigation"];
