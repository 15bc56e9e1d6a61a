import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import {
  clinicForEachTest,
  FORM,
  FORM_QUERY,
} from "../tests/support/stand-in-clinic";
import { ADMIN_PASSWORD } from "../tests/support/stand-in-loader";
import { runCli } from "../tests/support/stand-in-process";

const clinic = clinicForEachTest();
const folder = mkdtempSync(path.join(tmpdir(), "admin-"));
afterAll(() => rmSync(folder, { recursive: true }));

const admin = (...parameters: string[]) =>
  runCli(["admin", "--url", clinic.url, ...parameters], {
    ADMIN_PASSWORD,
    INIT_CWD: folder,
  }).ended;

function importText(text: string) {
  writeFileSync(path.join(folder, "file.json"), text);
  return admin("import", "file.json");
}

const exported = () => readFileSync(path.join(folder, "out.csv"), "utf8");
const failure = (cause: string) => ({
  code: 1,
  output: expect.stringContaining(cause),
});
const completion = {
  dataSet: FORM.dataSet,
  period: FORM.period,
  organisationUnit: FORM.orgUnit,
};

test("adds a user, resets their password and disables them", async () => {
  const passwordIn = ({ output }: { output: string }) =>
    /Password: (\S+)/.exec(output)?.[1] ?? "";
  const first = passwordIn(
    await admin("add-user", "ada", "--unit", "hill clinic"),
  );
  expect(
    (await clinic.as("ada", first)("GET", "me")).body.organisationUnits,
  ).toEqual([{ id: "clinic00002" }]);
  const second = passwordIn(await admin("reset-password", "Ada"));
  expect((await clinic.as("ada", first)("GET", "me")).status).toBe(401);
  await admin("disable-user", "ada");
  expect((await clinic.as("ada", second)("GET", "me")).body.message).toBe(
    "Account disabled",
  );
  expect(await admin("add-user", "bo", "--unit", "Nowhere")).toEqual(
    failure('code or name "Nowhere"'),
  );
});

test("assigns a form to the lowest units below one", async () => {
  await admin("assign", "Malaria test", "--unit", "River District", "--below");
  const { body } = await clinic.admin(
    "GET",
    "organisationUnits?filter=programs.id:eq:malaria0001&fields=code",
  );
  expect(body.organisationUnits).toEqual([{ code: "BRG" }, { code: "HIL" }]);
});

test("imports a data file saved by Notepad, and exports it with no live formula", async () => {
  const dataValues = [
    { dataElement: "remarks0001", value: '=HYPERLINK("x"), é' },
  ];
  expect(
    await importText(
      `\uFEFF${JSON.stringify({ ...FORM, dataValues, completeDataSetRegistrations: [completion] })}`,
    ),
  ).toEqual({
    code: 0,
    output: expect.stringMatching(/Values: 1 new.*\nCompletions: 1 new/),
  });
  await admin("export-values", "--out", "out.csv");
  expect(exported()).toContain(
    `202602,Bridge Clinic,Remarks,default,default,"'=HYPERLINK(""x""), é"`,
  );
});

test("imports events whole or not at all, and exports a row for each", async () => {
  const event = {
    event: "event000001",
    program: "malaria0001",
    programStage: "malariaStg1",
    orgUnit: FORM.orgUnit,
    occurredAt: "2026-02-03",
    dataValues: [{ dataElement: "result00001", value: "POS" }],
  };
  const bad = {
    ...event,
    event: "event000002",
    dataValues: [{ dataElement: "result00001", value: "MAYBE" }],
  };
  expect(await importText(JSON.stringify({ events: [event, bad] }))).toEqual(
    failure("event event000002"),
  );
  expect(
    (await importText(JSON.stringify({ events: [event] }))).output,
  ).toContain("Events: 1 new");
  await admin(
    "export-events",
    "Malaria test",
    "--out",
    "out.csv",
    "--from",
    "2026-02-03",
    "--to",
    "2026-02-03",
  );
  expect(exported().split("\r\n")).toEqual([
    "\uFEFFEvent,Date,Unit,Unit id,Attribute,Status,Age in years,Test result",
    "event000001,2026-02-03,Bridge Clinic,clinic00001,default,ACTIVE,,POS",
    "",
  ]);
});

test("changes nothing if any part of a data file is bad", async () => {
  const dataValues = [{ dataElement: "referrals01", value: 3 }];
  expect(
    await importText(
      JSON.stringify({
        ...FORM,
        dataValues: [
          ...dataValues,
          { dataElement: "visits00001", value: "many" },
        ],
      }),
    ),
  ).toEqual(failure("dataValues[1]: Value must match"));
  expect(
    await importText(
      JSON.stringify({
        ...FORM,
        dataValues,
        completeDataSetRegistrations: [
          completion,
          { ...completion, period: "Feb" },
        ],
      }),
    ),
  ).toEqual(failure("Period not valid"));
  expect(await importText("dataelement,period\n")).toEqual(
    failure("file.json is not a JSON object"),
  );
  expect(
    (await clinic.admin("GET", `dataValueSets?${FORM_QUERY}`)).body.dataValues,
  ).toEqual([]);
});

test("says when the password is wrong or the server is down", async () => {
  expect(await admin("--as", "nurse", "list", "users")).toEqual(
    failure("Check ADMIN_PASSWORD"),
  );
  await clinic.close();
  expect(await admin("list", "users")).toEqual(failure("Start the server"));
});
