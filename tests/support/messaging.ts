import { clinic } from "./clinic";

const DEFAULT_COMBO = "HllvX50cXC0";
const code = (text: string, element: string, combo = DEFAULT_COMBO) => ({
  code: text,
  dataElement: { id: element },
  optionId: { id: combo },
});

export const AMINA_PHONE = "+15555550101";

export const WARDS = Array.from({ length: 60 }, (_, at) => ({
  id: `Ward${String(at + 1).padStart(7, "0")}`,
  name: `Ward ${at + 1}`,
  valueType: "INTEGER",
  domainType: "AGGREGATE",
}));

/** The clinic, with SMS commands, reports, a form of 60 values and a user who has two clinics. */
export const messagingClinic = {
  ...clinic,
  dataElements: [...clinic.dataElements, ...WARDS],
  dataSets: [
    ...clinic.dataSets,
    {
      id: "Wards000001",
      name: "Wards",
      periodType: "Monthly",
      organisationUnits: [{ id: "HillClinic1" }],
      dataSetElements: WARDS.map(({ id }) => ({ dataElement: { id } })),
    },
  ],
  users: [
    ...clinic.users.map((user) =>
      user.username === "amina" ? { ...user, phoneNumber: AMINA_PHONE } : user,
    ),
    {
      id: "UserRoving1",
      username: "roving",
      password: "demo1234",
      organisationUnits: [{ id: "HillClinic1" }, { id: "LakeClinic1" }],
    },
  ],
  smsCommands: [
    {
      id: "SmsOutpat01",
      name: "OPD",
      parserType: "KEY_VALUE_PARSER",
      completenessMethod: "DO_NOT_MARK_COMPLETE",
      dataset: { id: "Outpatient1" },
      smsCodes: [
        code("adm", "Admissions1"),
        code("v.f", "Visits00001", "CptFemale01"),
      ],
    },
    {
      id: "SmsWards001",
      name: "WARD",
      parserType: "KEY_VALUE_PARSER",
      dataset: { id: "Wards000001" },
      smsCodes: WARDS.map(({ id }, at) => code(`w${at + 1}`, id)),
    },
  ],
  reports: [
    {
      id: "ReportLocal",
      name: "Visit summary",
      type: "HTML",
      designContent:
        "<p>All [Visits00001]; women [Visits00001.CptFemale01]; referred ([Referrals01]) [Information]</p><script>go()</script>",
    },
    {
      id: "ReportFar01",
      name: "League table",
      type: "HTML",
      designContent: "<script>$.get(rows[abcdefghij1])</script>",
    },
  ],
};
