import { fireEvent } from "@testing-library/react-native";

import { clinic } from "../support/clinic";
import {
  enter,
  field,
  freshInstall,
  goHome,
  openTab,
  pause,
  press,
  restart,
  screen,
  see,
  setToday,
  signIn,
  syncAll,
  type,
} from "../support/phone";

const program = { id: "Register001" };
const element = (id, name, valueType) => ({
  id,
  name,
  shortName: name,
  valueType,
  domainType: "TRACKER",
});
const elements = [
  element("PatientName", "Name", "TEXT"),
  element("PatientMale", "Male", "BOOLEAN"),
  element("PregnantFor", "Weeks pregnant", "INTEGER"),
];
const rule = (id, name, condition) => ({
  id,
  name,
  condition,
  program,
  programRuleActions: [{ id: `A${id.slice(1)}` }],
});
const register = {
  dataElements: elements,
  programs: [
    {
      ...program,
      name: "Register",
      programType: "WITHOUT_REGISTRATION",
      organisationUnits: clinic.organisationUnits.map(({ id }) => ({ id })),
      programStages: [{ id: "RegisterSt1" }],
    },
  ],
  programStages: [
    {
      id: "RegisterSt1",
      name: "Visit",
      program,
      programStageDataElements: elements.map(({ id }, at) => ({
        id: `StageField${at}`,
        sortOrder: at,
        compulsory: at === 0,
        dataElement: { id },
      })),
    },
  ],
  programRuleVariables: [
    {
      id: "VariableOne",
      name: "male",
      program,
      programRuleVariableSourceType: "DATAELEMENT_CURRENT_EVENT",
      dataElement: { id: "PatientMale" },
    },
  ],
  programRules: [
    rule("RuleNumber1", "Men", "#{male}"),
    rule("RuleNumber2", "Odd rule", "d2:unknown(1)"),
  ],
  programRuleActions: [1, 2].map((number) => ({
    id: `AuleNumber${number}`,
    programRule: { id: `RuleNumber${number}` },
    programRuleActionType: "HIDEFIELD",
    dataElement: { id: "PregnantFor" },
  })),
};

async function openList() {
  await press("Events");
  await press("Register");
}

beforeEach(async () => {
  const server = await freshInstall({ today: "2026-04-10", metadata: clinic });
  await server.admin("POST", "/api/metadata", register);
  await signIn("amina");
  await openList();
  await press("New event");
  await field("Event date");
});

test("check 12: an unsynced event is deleted, and an untouched one leaves nothing", async () => {
  await enter("Name", "Awa");
  await press("Delete");
  await see("Delete this event?");
  await press("Delete");
  await see("No events yet");
  await press("New event");
  await field("Name");
  await goHome();
  await see("0 unsynced");
});

test("a hidden answer comes back, a broken rule is named, and typing survives a kill", async () => {
  await see("Odd rule");
  await type("Weeks pregnant", "12");
  await pause(400);
  await restart();
  await openList();
  await press("12");
  fireEvent.press(await field("Male, Yes"));
  await pause(200);
  expect(screen.queryByLabelText("Weeks pregnant")).toBeNull();
  fireEvent.press(await field("Male, No"));
  expect((await field("Weeks pregnant")).props.value).toBe("12");
});

test("a compulsory field blocks completion, and a completed event reopens", async () => {
  await press(/^Complete$/);
  await see("Fix 1 problem to complete");
  await press("Keep editing");
  await type("Name", "Awa");
  await press(/^Complete$/);
  await see("Completed by amina on 10 Apr 2026");
  await pause(500);
  await press("Uncomplete");
  await see("Complete and add another");
});

test("check 12: a synced event cannot be deleted", async () => {
  await enter("Name", "Awa");
  await goHome();
  await syncAll();
  await openTab("Home");
  await openList();
  await press("Awa");
  await press("Delete");
  await see(/It has been synced/);
});

test("Complete and add another keeps the date, and warns of a duplicate", async () => {
  await enter("Event date", "2026-04-02");
  await enter("Name", "Awa");
  await press("Complete and add another");
  await see("New event");
  await pause(200);
  expect((await field("Event date")).props.value).toBe("2026-04-02");
  await enter("Name", "Awa");
  await press(/^Complete$/);
  await see("Possible duplicate");
});

test("a date refused for being in the future never becomes the event's by waiting", async () => {
  await enter("Name", "Awa");
  await enter("Event date", "2026-04-20");
  await see("The date cannot be in the future.");
  await restart(() => setToday("2026-04-25"));
  await openList();
  await press("Awa");
  await see("The date cannot be in the future.");
});
