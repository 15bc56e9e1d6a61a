import {
  describeWithReference,
  readReference,
} from "../../tests/support/reference";
import { FORM_KINDS } from "../models/form-metadata";
import { checkRules } from "./validation";

const [SCREENED, ELIGIBLE, ENROLLED] = [
  "AzrfqYTz5Oj",
  "FHSgHpOUF6D",
  "O3n7RLXXNeJ",
];
const AGES = {
  "0-4": "SsUETshlelu",
  "5-14": "g7twSMHqmFd",
  "15-44": "Uq5FgBjZWQi",
  "45-64": "eLDSgL67phM",
  "65+": "XhGaATrO29D",
};
const FIGURES = [undefined, 0, 3, 12];

describeWithReference("the acute febrile illness package", () => {
  test("its 10 rules hold that screened >= eligible >= enrolled, a blank being 0", () => {
    const rules = readReference(
      "data/packages/acute-febrile-illness-2.38.json",
    ).validationRules.map((rule) =>
      FORM_KINDS.validationRules.schema.parse({
        ...rule,
        displayName: rule.name,
      }),
    );
    expect(rules).toHaveLength(10);
    const elements = [SCREENED, ELIGIBLE, ENROLLED];
    const failures = (values) =>
      checkRules({
        catalog: {
          validationRules: new Map(rules.map((rule) => [rule.id, rule])),
          organisationUnits: new Map(),
        },
        dataSet: {
          periodType: "Daily",
          dataSetElements: elements.map((dataElement) => ({ dataElement })),
        },
        form: { period: "20260301", unit: "unit", attribute: "default" },
        sheet: { values },
        holds: () => false,
      })
        .map(({ rule, left, right }) => `${rule.displayName}: ${left} ${right}`)
        .sort();

    const triples = FIGURES.flatMap((a) =>
      FIGURES.flatMap((b) => FIGURES.map((c) => [a, b, c])),
    );
    for (const [age, combo] of Object.entries(AGES)) {
      for (const triple of triples) {
        const [screened = 0, eligible = 0, enrolled = 0] = triple;
        const cells = triple.flatMap((figure, at) =>
          figure === undefined
            ? []
            : [[`${elements[at]}.${combo}.default`, String(figure)]],
        );
        expect(failures(Object.fromEntries(cells))).toEqual(
          [
            eligible < enrolled &&
              `AFI - Patients eligible VS enrolled ${age} years: ${eligible} ${enrolled}`,
            screened < eligible &&
              `AFI - Patients screened VS patients eligible for enrollment ${age} years: ${screened} ${eligible}`,
          ].filter(Boolean),
        );
      }
    }
  });
});
