import { fireEvent } from "@testing-library/react-native";

import { clinic, registrations } from "../support/clinic";
import {
  button,
  enter,
  field,
  freshInstall,
  goHome,
  openForm,
  press,
  restart,
  screen,
  see,
  setOnline,
  setToday,
  signIn,
  syncAll,
} from "../support/phone";

/** The clinic with only its Outpatients form, changed by `settings`. */
const setup = (settings, rest = {}) => ({
  ...clinic,
  dataSets: [{ ...clinic.dataSets[0], timelyDays: 10, ...settings }],
  sections: [],
  ...rest,
});

const validationRules = [
  {
    id: "RuleRefer01",
    name: "Referrals against admissions",
    instruction: "Count each referral as an admission.",
    operator: "less_than_or_equal_to",
    periodType: "Monthly",
    leftSide: { expression: "#{Referrals01}" },
    rightSide: { expression: "#{Admissions1}" },
  },
];

async function start(today, metadata) {
  const server = await freshInstall({ today, metadata });
  await signIn("amina");
  return server;
}

async function breakTheRule(settings) {
  await start("2026-04-04", setup(settings, { validationRules }));
  setOnline(false);
  await openForm("Outpatients", "March 2026");
  await enter("Admissions", "5");
  await enter("Referrals", "8");
  await press("Complete");
  await see("8 should be at most 5. Count each referral as an admission.");
}

test("a failed rule shows both figures offline, and can be overridden", async () => {
  await breakTheRule({});
  await press("Complete anyway");
  await see("Completed by amina on 4 Apr 2026");
});

test("a failed rule blocks where the data set says so, until it is fixed", async () => {
  await breakTheRule({ validCompleteOnly: true });
  expect(screen.queryByText("Complete anyway")).toBeNull();
  await press("Referrals against admissions");
  await enter("Referrals", "4");
  const complete = await button("Complete");
  fireEvent.press(complete);
  fireEvent.press(complete);
  await button("Uncomplete");
});

test("late is not locked: the form is marked late on Home, and opens for editing", async () => {
  await start(
    "2026-04-20",
    setup({ periodType: "Quarterly", timelyDays: 7, expiryDays: 0 }),
  );
  await press("January – March 2026, Outpatients, Late by 13 days");
  await field("Admissions");
  await see("Late by 13 days");
  await enter("Admissions", "3");
  await press("Complete");
  await button("Uncomplete");
});

test("a locked form says since when, and is not listed as due", async () => {
  await start(
    "2026-04-20",
    setup({ periodType: "Quarterly", timelyDays: 7, expiryDays: 10 }),
  );
  expect(screen.queryByText(/Late by/)).toBeNull();
  await openForm("Outpatients", "January – March 2026");
  await see(/no changes since 11 Apr 2026/);
  expect(await field("Admissions")).toHaveProp("editable", false);
});

test("a completion keeps its day through a late sync and an idle reopening, but not an edit", async () => {
  const server = await start("2026-04-04", setup({ expiryDays: 30 }));
  const dates = async () =>
    (await registrations(server, "202603")).map(({ date }) =>
      date.slice(0, 10),
    );
  setOnline(false);
  await press("March 2026, Outpatients, Due in 6 days · Locks in 27 days");
  await enter("Admissions", "12");
  await press("Complete");
  await button("Uncomplete");
  await goHome();
  await see("Nothing is due");

  setToday("2026-04-12");
  setOnline(true);
  await syncAll();
  expect(await dates()).toEqual(["2026-04-04"]);

  await goHome();
  await openForm("Outpatients", "March 2026");
  await press("Uncomplete");
  await button("Complete");
  await goHome();
  await syncAll();
  expect(await dates()).toEqual([]);
  await restart();
  await press("March 2026, Outpatients, Reopened");
  await press("Complete");
  await see("Completed by amina on 4 Apr 2026");

  await press("Uncomplete");
  await button("Complete");
  await enter("Admissions", "13");
  await press("Complete");
  await see("Completed by amina on 12 Apr 2026");
  await goHome();
  await syncAll();
  expect(await dates()).toEqual(["2026-04-12"]);
});
