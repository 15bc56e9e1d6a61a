import {
  clinicForEachTest,
  FORM,
  FORM_QUERY,
} from "../tests/support/stand-in-clinic";

const clinic = clinicForEachTest("Africa/Nairobi");

const referrals = (value: string, more = {}) => ({
  dataElement: "referrals01",
  value,
  ...more,
});
const remark = { dataElement: "remarks0001", value: "Quiet month" };

async function send(dataValues: object[], form = {}, call = clinic.nurse) {
  const { status, body } = await call("POST", "dataValueSets", {
    ...FORM,
    ...form,
    dataValues,
  });
  return { http: status, ...body.response };
}
const held = async (query = "") =>
  (await clinic.nurse("GET", `dataValueSets?${FORM_QUERY}${query}`)).body
    .dataValues;
const refusal = (errorCode: string) => ({
  http: 409,
  conflicts: [{ errorCode }],
});

test("counts a new value, a replay and a change as DHIS2 2.42 does", async () => {
  expect(await send([referrals("4")])).toMatchObject({
    http: 200,
    importCount: { imported: 1 },
  });
  expect((await send([referrals("4")])).importCount.ignored).toBe(1);
  expect(
    (await send([referrals("5", { comment: "Recounted", storedBy: "other" })]))
      .importCount.updated,
  ).toBe(1);
  expect(await held()).toMatchObject([
    {
      value: "5",
      comment: "Recounted",
      storedBy: "nurse",
      lastUpdated: "2026-03-10T12:00:00.000+0000",
    },
  ]);
});

test("stores the good values of a request and names each bad one", async () => {
  expect(
    await send([
      remark,
      referrals("007"),
      { dataElement: "age00000001", value: "3" },
      { dataElement: "visits00001", value: "3" },
    ]),
  ).toMatchObject({
    http: 409,
    status: "WARNING",
    rejectedIndexes: [1, 2, 3],
    conflicts: [
      { errorCode: "E7619" },
      { errorCode: "E7633" },
      { errorCode: "E7634" },
    ],
  });
  expect(await held()).toMatchObject([remark]);
});

test("shows a deletion to a download of recent changes", async () => {
  await send([referrals("4"), remark]);
  clinic.clock.now += 60_000;
  expect(
    (await send([referrals("4", { deleted: true })])).importCount.deleted,
  ).toBe(1);
  expect(await held()).toMatchObject([remark]);
  expect(
    await held("&includeDeleted=true&lastUpdated=2026-03-10T12:01:00.000Z"),
  ).toMatchObject([{ dataElement: "referrals01", deleted: true }]);
  expect((await send([referrals("4")])).importCount.imported).toBe(1);
});

test("keeps a zero only where it is significant", async () => {
  await send([referrals("0")]);
  expect(await held()).toMatchObject([{ value: "0" }]);
  await clinic.merge({
    dataElements: [{ id: "referrals01", zeroIsSignificant: false }],
  });
  expect((await send([referrals("0")])).importCount.deleted).toBe(1);
  expect((await send([referrals("0")])).importCount).toEqual({
    imported: 0,
    updated: 0,
    ignored: 0,
    deleted: 0,
  });
  expect(await held()).toEqual([]);
});

test("locks a period at midnight in the server's zone, except for those who may edit it", async () => {
  await clinic.merge({ dataSets: [{ id: FORM.dataSet, expiryDays: 10 }] });
  clinic.clock.now = Date.parse("2026-03-10T20:59:00Z");
  expect((await send([referrals("1")])).http).toBe(200);
  clinic.clock.now += 60_000;
  expect(await send([referrals("2")])).toMatchObject(refusal("E7640"));
  expect(await send([referrals("2")], { dataSet: undefined })).toMatchObject(
    refusal("E7640"),
  );
  expect(
    (await send([referrals("3")], { dataSet: undefined }, clinic.admin)).http,
  ).toBe(200);
  await clinic.merge({
    users: [{ id: "userNurse01", authorities: ["F_EDIT_EXPIRED"] }],
  });
  expect((await send([referrals("4")])).http).toBe(200);
});

test.each([
  [{ period: "202603" }, "E7641"],
  [{ period: "2026W2" }, "E7632"],
  [{ period: "202613" }, "E7611"],
  [{ orgUnit: "clinic00002" }, "E7617"],
  [{ attributeOptionCombo: "nothing0001" }, "E7615"],
  [{ dataSet: "nothing0001" }, "E7600"],
])("refuses %j with %s", async (form, code) => {
  expect(await send([referrals("1")], form)).toMatchObject(refusal(code));
});

test("refuses a unit that does not report the form", async () => {
  expect(
    await send([referrals("1")], { orgUnit: "district001" }, clinic.manager),
  ).toMatchObject(refusal("E7636"));
});

test("reads a subtree by dates, for its own users only", async () => {
  await send(
    [
      referrals("1"),
      referrals("2", { orgUnit: "clinic00002" }),
      referrals("3", { period: "202601" }),
    ],
    {},
    clinic.manager,
  );
  const query =
    "dataValueSets?dataElement=referrals01&orgUnit=district001&children=true&startDate=2026-01-02&endDate=2026-02-28";
  const { body } = await clinic.manager("GET", query);
  expect(body.dataValues.map(({ value }) => value).sort()).toEqual(["1", "2"]);
  expect(await clinic.nurse("GET", query)).toMatchObject({
    status: 409,
    body: { errorCode: "E2012" },
  });
});

test("keeps a narrowed user from a form's data", async () => {
  await clinic.merge({ users: [{ id: "userNurse01", dataSets: [] }] });
  expect(await send([referrals("1")])).toMatchObject(refusal("E7601"));
  for (const query of [
    FORM_QUERY,
    "dataElement=referrals01&orgUnit=clinic00001&period=202602",
  ])
    expect(
      (await clinic.nurse("GET", `dataValueSets?${query}`)).body.errorCode,
    ).toBe("E2010");
});

test("stores a value that is sent several times at once only once", async () => {
  const replies = await Promise.all(
    ["1", "2", "3", "4"].map((value) => send([referrals(value), remark])),
  );
  expect(replies.map(({ http }) => http)).toEqual([200, 200, 200, 200]);
  expect(await held()).toHaveLength(2);
});

test.each(
  [
    ["{", "application/json", 400, "not valid JSON"],
    [
      '{"dataValues":[{"value":"1"}]}',
      "application/json",
      400,
      "dataValues[0].dataElement",
    ],
    ["a,b", "text/csv", 415, "application/json"],
    [
      JSON.stringify({ ...FORM, dataValues: [remark], pad: "x".repeat(11e6) }),
      "application/json",
      413,
      "larger than",
    ],
  ].map(([body, type, status, cause]) => ({ body, type, status, cause })),
)(
  "answers $status and names the cause: $cause",
  async ({ body, type, status, cause }) => {
    const reply = await fetch(`${clinic.url}/api/dataValueSets`, {
      method: "POST",
      headers: {
        Authorization: `Basic ${btoa("manager:password 2")}`,
        "Content-Type": type,
      },
      body,
    });
    expect([reply.status, (await reply.json()).message]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
    expect(await held()).toEqual([]);
  },
);

test("refuses text that the database cannot hold, value by value", async () => {
  expect(
    (
      await send([
        { ...remark, value: "a\0b" },
        referrals("1", { comment: "\ud800" }),
      ])
    ).rejectedIndexes,
  ).toEqual([0, 1]);
});
