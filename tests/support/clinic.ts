/** A small made-up setup for the tests of the core job: two clinics, and four forms. */

const ref = (id) => ({ id });
const UNITS = [ref("HillClinic1"), ref("LakeClinic1")];

const element = (id, name, valueType, rest = {}) => ({
  id,
  name,
  valueType,
  aggregationType: "SUM",
  domainType: "AGGREGATE",
  zeroIsSignificant: false,
  ...rest,
});

const dataSet = (id, name, elements, rest = {}) => ({
  id,
  name,
  periodType: "Monthly",
  organisationUnits: UNITS,
  dataSetElements: elements.map((each) => ({ dataElement: ref(each) })),
  ...rest,
});

const section = (id, name, sortOrder, each, rest = {}) => ({
  id,
  name,
  sortOrder,
  dataSet: ref("Maternity01"),
  dataElements: [ref(each)],
  ...rest,
});

const user = (id, username, unit, rest = {}) => ({
  id,
  username,
  password: "demo1234",
  organisationUnits: [ref(unit)],
  ...rest,
});

const combo = (id, category, name, options) => ({
  categoryCombo: { id, name, categories: [ref(category)] },
  category: {
    id: category,
    name,
    categoryOptions: options.map(({ id: each }) => ref(each)),
  },
  options,
  optionCombos: options.map((option) => ({
    id: `C${option.id.slice(1)}`,
    name: option.name,
    categoryCombo: ref(id),
    categoryOptions: [ref(option.id)],
  })),
});

const combos = [
  combo("SexCombo001", "SexCategory", "Sex", [
    { id: "OptFemale01", name: "Female" },
    { id: "OptMale0001", name: "Male" },
  ]),
  combo("PartnerCmb1", "PartnerCat1", "Partner", [
    { id: "OptPartnerX", name: "Aid X" },
    { id: "OptPartnerY", name: "Aid Y" },
    { id: "OptPartnerZ", name: "Aid Z", endDate: "2020-12-31" },
  ]),
];

const drugs = Array.from({ length: 21 }, (_, at) =>
  element(
    `Drug${String(at + 1).padStart(7, "0")}`,
    `Drug ${at + 1}`,
    "INTEGER_ZERO_OR_POSITIVE",
  ),
);

export const clinic = {
  organisationUnits: [
    { id: "District001", name: "Test District", openingDate: "2000-01-01" },
    {
      id: "HillClinic1",
      name: "Hill Clinic",
      openingDate: "2000-01-01",
      parent: ref("District001"),
    },
    {
      id: "LakeClinic1",
      name: "Lake Clinic",
      openingDate: "2000-01-01",
      parent: ref("District001"),
    },
    {
      id: "NewClinic01",
      name: "New Clinic",
      openingDate: "2000-01-01",
      parent: ref("District001"),
    },
  ],
  categoryCombos: combos.map((each) => each.categoryCombo),
  categories: combos.map((each) => each.category),
  categoryOptions: combos.flatMap((each) => each.options),
  categoryOptionCombos: combos.flatMap((each) => each.optionCombos),
  dataElements: [
    element("Admissions1", "Admissions", "INTEGER"),
    element("Referrals01", "Referrals", "INTEGER"),
    element("WaterUsed01", "Water used", "NUMBER"),
    element("Visits00001", "Visits", "INTEGER", {
      categoryCombo: ref("SexCombo001"),
    }),
    element("Antenatal01", "Antenatal visits", "INTEGER"),
    element("Births00001", "Births", "INTEGER", {
      categoryCombo: ref("SexCombo001"),
    }),
    element("Postnatal01", "Postnatal visits", "INTEGER"),
    element("LastAudit01", "Last audit", "DATE"),
    element("NetsGiven01", "Nets given", "INTEGER"),
    ...drugs,
  ],
  dataSets: [
    dataSet("Outpatient1", "Outpatients", [
      "Admissions1",
      "Referrals01",
      "WaterUsed01",
      "Visits00001",
      "LastAudit01",
    ]),
    dataSet(
      "Maternity01",
      "Maternity",
      ["Antenatal01", "Births00001", "Postnatal01"],
      { formType: "SECTION" },
    ),
    dataSet(
      "Pharmacy001",
      "Pharmacy",
      drugs.map(({ id }) => id),
      { expiryDays: 20 },
    ),
    dataSet("Nets0000001", "Nets", ["NetsGiven01"], {
      categoryCombo: ref("PartnerCmb1"),
    }),
  ],
  sections: [
    section("Section0001", "Before birth", 1, "Antenatal01"),
    section("Section0002", "Birth", 2, "Births00001", {
      greyedFields: [
        {
          dataElement: ref("Births00001"),
          categoryOptionCombo: ref("CptMale0001"),
        },
      ],
    }),
    section("Section0003", "After birth", 3, "Postnatal01"),
  ],
  users: [
    user("UserAmina01", "amina", "HillClinic1"),
    user("UserBrima01", "brima", "HillClinic1"),
    user("UserNewOne1", "newcomer", "NewClinic01"),
    user("UserChief01", "chief", "District001"),
  ],
};

/** What the server holds at Hill Clinic, as `{ element: value }`. */
export async function held(server, period, dataSet = "Outpatient1") {
  const { body } = await server.admin(
    "GET",
    `/api/dataValueSets?dataSet=${dataSet}&orgUnit=HillClinic1&period=${period}`,
  );
  return Object.fromEntries(
    body.dataValues.map((row) => [row.dataElement, row.value]),
  );
}

export async function registrations(server, period) {
  const { body } = await server.admin(
    "GET",
    `/api/completeDataSetRegistrations?dataSet=Outpatient1&orgUnit=HillClinic1&period=${period}`,
  );
  return body.completeDataSetRegistrations ?? [];
}

/** Another user's upload for Hill Clinic. */
export async function enterElsewhere(
  server,
  period,
  dataValues,
  dataSet = "Outpatient1",
) {
  const { status, body } = await server.as("brima", "demo1234")(
    "POST",
    "/api/dataValueSets",
    { dataSet, period, orgUnit: "HillClinic1", dataValues },
  );
  if (status !== 200) throw new Error(JSON.stringify(body));
}
