import { common, faults, statuses } from "./common";
import { completion } from "./completion";
import { dashboard } from "./dashboard";
import { eventSync } from "./event-sync";
import { events } from "./events";
import { form, picker } from "./forms";
import { home } from "./home";
import { inputs, valueProblems } from "./inputs";
import { reports } from "./reports";
import { settings } from "./settings";
import { signIn } from "./sign-in";
import { sms } from "./sms";
import { sync } from "./sync";

/** Every word that the app shows. */
export const wording = {
  common,
  faults,
  statuses,
  signIn,
  home,
  picker,
  form,
  inputs,
  valueProblems,
  sync,
  completion,
  events,
  eventSync,
  dashboard,
  reports,
  sms,
  settings,
};
