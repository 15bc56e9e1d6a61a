import { clinicForEachTest, FORM, FORM_QUERY } from "./stand-in-clinic";

const clinic = clinicForEachTest();

const dataValues = [
  { dataElement: "referrals01", value: "4" },
  { dataElement: "remarks0001", value: "Quiet" },
];

const upload = (signal?: AbortSignal) =>
  fetch(`${clinic.url}/api/dataValueSets`, {
    method: "POST",
    headers: {
      Authorization: `Basic ${btoa("manager:password 2")}`,
      "Content-Type": "application/json",
    },
    body: JSON.stringify({ ...FORM, dataValues }),
    signal,
  });
const held = async () =>
  (await clinic.admin("GET", `dataValueSets?${FORM_QUERY}`)).body.dataValues;

test("rejects the chosen values and stores the rest", async () => {
  clinic.faults.rejectValues(
    ({ value, period }) => value === "Quiet" && period === FORM.period,
    "Not today",
  );
  expect((await (await upload()).json()).response.conflicts).toMatchObject([
    { value: "Not today", object: "remarks0001", indexes: [1] },
  ]);
  expect(await held()).toMatchObject([{ value: "4" }]);
});

test("drops the reply to a request that it has handled", async () => {
  clinic.faults.dropReply();
  await expect(upload()).rejects.toThrow();
  expect(await held()).toHaveLength(2);
});

test("answers 401 until cleared, and lists the requests", async () => {
  clinic.faults.unauthorized(({ method }) => method === "POST");
  expect((await upload()).status).toBe(401);
  expect(await held()).toEqual([]);
  clinic.faults.clear();
  expect((await upload()).status).toBe(200);
  expect(clinic.requests).toMatchObject(
    Array(2).fill({
      method: "POST",
      path: "/api/dataValueSets",
      user: "manager",
    }),
  );
});

test("holds a request back", async () => {
  clinic.faults.delay(60_000);
  await expect(upload(AbortSignal.timeout(500))).rejects.toThrow();
  expect(await held()).toEqual([]);
});
