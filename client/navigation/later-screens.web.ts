import { lazy } from "react";

export const ProgramsScreen = lazy(
  () => import("@/screens/events/ProgramsScreen"),
);
export const EventListScreen = lazy(
  () => import("@/screens/events/EventListScreen"),
);
export const EventFormScreen = lazy(
  () => import("@/screens/events/EventFormScreen"),
);
export const DashboardScreen = lazy(
  () => import("@/screens/dashboard/DashboardScreen"),
);
export const DrillDownScreen = lazy(
  () => import("@/screens/dashboard/DrillDownScreen"),
);
export const CompletenessScreen = lazy(
  () => import("@/screens/completion/CompletenessScreen"),
);
export const ReportsScreen = lazy(
  () => import("@/screens/reports/ReportsScreen"),
);
export const ReportScreen = lazy(
  () => import("@/screens/reports/ReportScreen"),
);
export const SettingsScreen = lazy(
  () => import("@/screens/settings/SettingsScreen"),
);
