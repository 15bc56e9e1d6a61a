import { Linking, Platform } from "react-native";

import { held } from "../support/clinic";
import { AMINA_PHONE, messagingClinic, WARDS } from "../support/messaging";
import {
  button,
  enter,
  freshInstall,
  goHome,
  openForm,
  press,
  see,
  setOnline,
  signIn,
  syncAll,
  type,
} from "../support/phone";

let server;
const openURL = jest.spyOn(Linking, "openURL");
const lastText = () =>
  decodeURIComponent(openURL.mock.lastCall[0].split("body=")[1]);
const deliver = (text, originator = AMINA_PHONE) =>
  server.admin("POST", "sms/inbound", { originator, text });

async function setGateway() {
  await press("Menu");
  await press("Settings");
  await enter("SMS gateway number", "+1 555 555 0199");
  await goHome();
}

async function sendPart() {
  await press("Open SMS app");
  await press("Yes, I sent it");
  await see(/sent by SMS\. /);
}

beforeEach(async () => {
  openURL.mockReset().mockResolvedValue(true);
  server = await freshInstall({
    today: "2026-04-10",
    metadata: messagingClinic,
  });
});

test("check 10: the composer opens with the command, and only confirming marks it", async () => {
  await signIn("amina");
  setOnline(false);
  await openForm("Outpatients", "March 2026");
  await enter("Admissions", "12");
  await type("Visits, Female", "7");
  await press("Send by SMS");
  await see(/No SMS gateway number/);
  expect(await button("Open SMS app")).toBeDisabled();
  await press("Open Settings");
  await enter("SMS gateway number", "+1 555 555 0199");
  await press("Back");

  await press("Send by SMS");
  await see("OPD 3103 adm=12|v.f=7");
  await see("To +15555550199");
  await see("22 of 160 characters");
  await press("Open SMS app");
  await press("Not sent");
  expect(openURL).toHaveBeenCalledWith(
    `sms:+15555550199${Platform.OS === "ios" ? "&" : "?"}body=OPD%203103%20adm%3D12%7Cv.f%3D7`,
  );
  await press("Close");
  await press("Back");
  await button("Period, March 2026, Draft");

  await press("Open");
  await press("Send by SMS");
  await sendPart();
  await press("Done");
  await press("Back");
  await button(/^Period, March 2026.*Sent by SMS/);
  await goHome();
  await see("2 unsynced");

  await deliver(lastText());
  expect(await held(server, "202603")).toEqual({
    Admissions1: "12",
    Visits00001: "7",
  });
  setOnline(true);
  await syncAll();
  await goHome();
  await see("0 unsynced");
});

test("a late SMS does not undo a correction, and a value with no code is named", async () => {
  await signIn("amina");
  await setGateway();
  await openForm("Outpatients", "March 2026");
  await enter("Admissions", "12");
  await enter("Referrals", "3");
  await press("Send by SMS");
  await see("Has no SMS code");
  await sendPart();
  await press("Done");
  await enter("Admissions", "21");
  await goHome();
  await syncAll();
  await deliver(lastText());
  expect((await held(server, "202603")).Admissions1).toBe("12");
  await syncAll();
  await syncAll();
  expect(await held(server, "202603")).toEqual({
    Admissions1: "21",
    Referrals01: "3",
  });
});

test("in April, February's 60 values go as whole commands and stay queued", async () => {
  await signIn("amina");
  await setGateway();
  await openForm("Wards", "February 2026");
  for (const [at, { name }] of WARDS.entries()) {
    if (at > 0 && at % 20 === 0) await press("Next");
    await type(name, String(100 + at));
  }
  await press("Send by SMS");
  await see(/will mark this form complete/);
  for (let part = 1; part <= 4; part += 1) {
    await see(`Message ${part} of 4`);
    await sendPart();
    expect(lastText()).toMatch(new RegExp(`^WARD 2802 ${part}/4 w`));
    expect((await deliver(lastText())).body.status).toBe("OK");
  }
  await press("Done");
  expect(await held(server, "202602", "Wards000001")).toEqual(
    Object.fromEntries(WARDS.map(({ id }, at) => [id, String(100 + at)])),
  );
  const { body } = await server.admin(
    "GET",
    "completeDataSetRegistrations?dataSet=Wards000001&orgUnit=HillClinic1&period=202602",
  );
  expect(body.completeDataSetRegistrations).toMatchObject([
    { storedBy: "amina" },
  ]);
  await goHome();
  await see("60 unsynced");
});

test("a user with two clinics cannot send, and is told why", async () => {
  await signIn("roving");
  await setGateway();
  await openForm("Outpatients", "February 2026", "Hill Clinic");
  await enter("Admissions", "12");
  await press("Send by SMS");
  await see(/several organisation units/);
  expect(await button("Open SMS app")).toBeDisabled();
});

test("the backend takes messages only from a gateway, and only for known numbers", async () => {
  const body = { originator: AMINA_PHONE, text: "OPD 3103 adm=1" };
  expect(
    (await server.as("brima", "demo1234")("POST", "sms/inbound", body)).status,
  ).toBe(403);
  expect((await deliver(body.text, "+15555550100")).status).toBe(409);
  expect((await deliver("OPD 3103 adm=x")).body.status).toBe("WARNING");
  expect((await deliver("hello")).body.message).toMatch(/no known command/);
  expect(await held(server, "202603")).toEqual({});
});
