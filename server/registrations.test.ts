import {
  clinicForEachTest,
  FORM,
  FORM_QUERY,
} from "../tests/support/stand-in-clinic";

const clinic = clinicForEachTest();

const PATH = "completeDataSetRegistrations";
const REMOVAL = `${PATH}?ds=${FORM.dataSet}&pe=${FORM.period}&ou=${FORM.orgUnit}`;

const complete = (more = {}) =>
  clinic.nurse("POST", PATH, {
    [PATH]: [
      {
        dataSet: FORM.dataSet,
        period: FORM.period,
        organisationUnit: FORM.orgUnit,
        ...more,
      },
    ],
  });
const listed = async () =>
  (await clinic.nurse("GET", `${PATH}?${FORM_QUERY}`)).body;

test("completes, counts a replay as an update, and reopens", async () => {
  expect((await complete()).body.response.importCount.imported).toBe(1);
  expect(
    (await complete({ date: "2026-03-02" })).body.response.importCount.updated,
  ).toBe(1);
  expect(await listed()).toMatchObject({
    [PATH]: [{ completed: true, date: "2026-03-02", storedBy: "nurse" }],
  });
  expect((await clinic.nurse("DELETE", REMOVAL)).status).toBe(204);
  expect(await listed()).toEqual({});
});

test("answers 304 until the list changes", async () => {
  const get = (etag = "") =>
    fetch(`${clinic.url}/api/${PATH}?${FORM_QUERY}`, {
      headers: {
        Authorization: `Basic ${btoa("manager:password 2")}`,
        "If-None-Match": etag,
      },
    });
  const etag = (await get()).headers.get("ETag");
  expect((await get(etag)).status).toBe(304);
  await complete();
  expect((await get(etag)).status).toBe(200);
});

test("needs the compulsory values only if the form says so", async () => {
  const compulsoryDataElementOperands = [
    { dataElement: { id: "referrals01" } },
  ];
  await clinic.merge({
    dataSets: [{ id: FORM.dataSet, compulsoryDataElementOperands }],
  });
  expect(await complete()).toMatchObject({
    status: 200,
    body: { response: { conflicts: [{ object: "dataElementOperand" }] } },
  });
  await clinic.merge({
    dataSets: [{ id: FORM.dataSet, compulsoryFieldsCompleteOnly: true }],
  });
  expect((await complete()).status).toBe(409);
  await clinic.nurse("POST", "dataValueSets", {
    ...FORM,
    dataValues: [{ dataElement: "referrals01", value: "0" }],
  });
  expect((await complete()).status).toBe(200);
});

test("completes a locked form, but does not reopen it", async () => {
  await clinic.merge({ dataSets: [{ id: FORM.dataSet, expiryDays: 1 }] });
  expect((await complete()).status).toBe(200);
  expect(await clinic.nurse("DELETE", REMOVAL)).toMatchObject({
    status: 409,
    body: { message: "Locked Data set(s) : monthly0001" },
  });
});

test("reopens only the attribute that is named", async () => {
  await clinic.merge({
    dataSets: [{ id: FORM.dataSet, categoryCombo: { id: "comboSex001" } }],
  });
  const { body } = await clinic.nurse(
    "GET",
    "categoryCombos?filter=id:eq:comboSex001&fields=categoryOptionCombos[id]",
  );
  const [female, male] = body.categoryCombos[0].categoryOptionCombos;
  expect((await complete()).status).toBe(409);
  for (const { id } of [female, male])
    await complete({ attributeOptionCombo: id });
  await clinic.nurse("DELETE", `${REMOVAL}&cc=comboSex001&cp=optFemale01`);
  expect(await listed()).toMatchObject({
    [PATH]: [{ attributeOptionCombo: male.id }],
  });
});

test("refuses another unit's form, and a date that does not exist", async () => {
  expect((await complete({ organisationUnit: "clinic00002" })).status).toBe(
    409,
  );
  expect(
    (
      await clinic.nurse(
        "DELETE",
        REMOVAL.replace("clinic00001", "clinic00002"),
      )
    ).status,
  ).toBe(409);
  expect((await complete({ date: "2026-02-30" })).body.message).toContain(
    "date: is not a day",
  );
});
