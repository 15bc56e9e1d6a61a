// The screens that are not on the way to a form. A browser loads them when they are first opened.
export { default as ProgramsScreen } from "@/screens/events/ProgramsScreen";
export { default as EventListScreen } from "@/screens/events/EventListScreen";
export { default as EventFormScreen } from "@/screens/events/EventFormScreen";
export { default as DashboardScreen } from "@/screens/dashboard/DashboardScreen";
export { default as DrillDownScreen } from "@/screens/dashboard/DrillDownScreen";
export { default as CompletenessScreen } from "@/screens/completion/CompletenessScreen";
export { default as ReportsScreen } from "@/screens/reports/ReportsScreen";
export { default as ReportScreen } from "@/screens/reports/ReportScreen";
export { default as SettingsScreen } from "@/screens/settings/SettingsScreen";
