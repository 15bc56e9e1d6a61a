/** DHIS2's own ids for "no breakdown", which exports refer to but often leave out. */
export const DEFAULT_COMBO = "bjDvmb4bfuf";
export const DEFAULT_OPTION_COMBO = "HllvX50cXC0";
const DEFAULT_CATEGORY = "GLevLNI9wkl";
const DEFAULT_OPTION = "xYerKDKCefk";

const name = "default";
const categoryOptions = [{ id: DEFAULT_OPTION }];

export const DEFAULT_ROWS = [
  { kind: "categoryOptions", body: { id: DEFAULT_OPTION, name } },
  { kind: "categories", body: { id: DEFAULT_CATEGORY, name, categoryOptions } },
  {
    kind: "categoryCombos",
    body: { id: DEFAULT_COMBO, name, categories: [{ id: DEFAULT_CATEGORY }] },
  },
  {
    kind: "categoryOptionCombos",
    body: {
      id: DEFAULT_OPTION_COMBO,
      name,
      categoryOptions,
      categoryCombo: { id: DEFAULT_COMBO },
    },
  },
];

const categoryCombo = { id: DEFAULT_COMBO };
const access = { data: { read: true, write: true } };

/** What an object of each kind has unless it says otherwise. */
export const DEFAULT_PROPERTIES: Record<string, object> = {
  dataElements: { categoryCombo },
  dataSets: { categoryCombo, access },
  programs: { categoryCombo, access, programType: "WITHOUT_REGISTRATION" },
  categoryOptions: { access },
  reports: { type: "HTML" },
  smsCommands: { parserType: "KEY_VALUE_PARSER" },
};
