import { clinicForEachTest } from "../tests/support/stand-in-clinic";

const clinic = clinicForEachTest();

const list = async (kind: string, query: string, call = clinic.nurse) =>
  (await call("GET", `${kind}?paging=false&${query}`)).body[kind];

test("lists a user's own units, with their paths and forms", async () => {
  expect(
    await list(
      "organisationUnits",
      "withinUserHierarchy=true&fields=displayName,path,dataSets,programs[id],unknown",
    ),
  ).toEqual([
    {
      displayName: "Bridge Clinic",
      path: "/district001/clinic00001",
      dataSets: [{ id: "monthly0001" }],
      programs: [{ id: "malaria0001" }],
    },
  ]);
});

test("lists only the forms that a user's units report", async () => {
  await clinic.merge({
    programs: [
      { id: "malaria0001", organisationUnits: [{ id: "clinic00002" }] },
    ],
  });
  const query =
    "filter=access.data.read:eq:true&filter=programType:eq:WITHOUT_REGISTRATION&fields=programStages[displayName]";
  expect(await list("programs", query)).toEqual([]);
  expect(await list("programs", query, clinic.manager)).toEqual([
    { programStages: [{ displayName: "Malaria test" }] },
  ]);
});

test("filters through a reference, and pages", async () => {
  expect(
    await list(
      "dataElements",
      "filter=optionSet.id:in:[setResult01,other000001]&fields=optionSet[options[code]]",
    ),
  ).toEqual([{ optionSet: { options: [{ code: "POS" }, { code: "NEG" }] } }]);
  expect(
    (await clinic.nurse("GET", "dataElements?pageSize=2&page=3")).body,
  ).toMatchObject({
    pager: { total: 5, pageCount: 3 },
    dataElements: [{ id: "visits00001" }],
  });
});

test.each([
  "filter=id:in:[]",
  "filter=id:like:a",
  "fields=id[",
  "fields=id]",
  "page=0",
])("refuses the query %s", async (query) => {
  expect((await clinic.nurse("GET", `dataElements?${query}`)).status).toBe(400);
});

test("merges by id, keeping what is left out and removing what is null", async () => {
  await clinic.merge({
    dataElements: [{ id: "result00001", name: "Result", optionSet: null }],
  });
  expect(
    await list(
      "dataElements",
      "filter=id:eq:result00001&fields=displayFormName,valueType,optionSet",
    ),
  ).toEqual([{ displayFormName: "Result", valueType: "TEXT" }]);
});

test("keeps the ids of generated option combos when options are added or moved", async () => {
  const combos = async () =>
    (
      await list(
        "categoryCombos",
        "filter=id:eq:comboSex001&fields=categoryOptionCombos[id,displayName]",
      )
    )[0].categoryOptionCombos;
  const [female, male] = await combos();
  await clinic.merge({
    categoryOptions: [{ id: "optUnknown1", name: "Unknown" }],
    categories: [
      {
        id: "catSex00001",
        categoryOptions: ["optUnknown1", "optMale0001", "optFemale01"].map(
          (id) => ({ id }),
        ),
      },
    ],
  });
  expect(await combos()).toEqual([
    {
      id: expect.stringMatching(/^[a-z][A-Za-z0-9]{10}$/),
      displayName: "Unknown",
    },
    male,
    female,
  ]);
});

test("says what it skipped, and why", async () => {
  const { body } = await clinic.admin("POST", "metadata", {
    maps: [{ id: "map00000001" }],
    programs: [
      {
        id: "tracker0001",
        programType: "WITH_REGISTRATION",
        organisationUnits: [{ id: "elsewhere01" }],
      },
    ],
    users: [{ id: "publisher01", username: "publisher" }],
  });
  expect(
    body.response.skipped.map(({ kind, count }) => `${count} ${kind}`),
  ).toEqual(["1 programs", "1 organisationUnits", "1 maps", "1 users"]);
});

test.each([
  [{ dataSets: [{ id: "short" }] }, "dataSets[0].id"],
  [{ dataSets: [{ id: "noPeriod001" }] }, "noPeriod001: periodType"],
  [
    { dataSets: [{ id: "monthly0001", periodType: "MONTHLY" }] },
    "not a period type",
  ],
  [
    { dataElements: [{ id: "referrals01", valueType: "INTERGER" }] },
    "INTERGER is not a value type",
  ],
  [{ dataElements: [{ id: "referrals01", name: "a\0b" }] }, "cannot be stored"],
  [
    {
      dataSets: [
        {
          id: "monthly0001",
          dataSetElements: [{ dataElement: { id: "misspelt001" } }],
        },
      ],
    },
    "refers to misspelt001",
  ],
  [
    {
      organisationUnits: [{ id: "district001", parent: { id: "clinic00001" } }],
    },
    "its own ancestor",
  ],
  [
    { users: [{ id: "userOther01", username: "Nurse", password: "x" }] },
    "is taken",
  ],
  [
    {
      users: [
        { id: "userNurse01", organisationUnits: [{ id: "misspelt001" }] },
      ],
    },
    "no organisation unit misspelt001",
  ],
  [{ users: [{ id: "userAdmin01", disabled: true }] }, "cannot be disabled"],
])("stores nothing of a file with %j", async (fault, cause) => {
  const { status, body } = await clinic.admin("POST", "metadata", {
    constants: [{ id: "constant001", value: 1 }],
    ...fault,
  });
  expect([Math.floor(status / 100), body.message]).toEqual([
    4,
    expect.stringContaining(cause),
  ]);
  expect(await list("constants", "")).toEqual([]);
});
