import type { EventContent } from "../../models/event";
import type { Program, ProgramStage } from "../../models/program-metadata";
import { type Catalog, type Field, fieldOf, nameOf } from "../catalog";
import { chunk, perObject } from "../collections";
import { ROWS_PER_PAGE } from "../form-layout";

/** The event's own date, among field ids. No data element has an id of this length. */
export const EVENT_DATE = "eventDate";

export interface EventField extends Field {
  id: string;
  compulsory: boolean;
  listed: boolean;
}

export interface EventFormPage {
  section?: string;
  title?: string;
  fields: EventField[];
}

export interface EventForm {
  catalog: Catalog;
  program: Program;
  stage: ProgramStage;
  fields: ReadonlyMap<string, EventField>;
  pages: EventFormPage[];
  /** The fields that stand for an event in a list. */
  listFields: EventField[];
}

const bySortOrder = <Item extends { sortOrder: number }>(
  items: Item[],
): Item[] => [...items].sort((a, b) => a.sortOrder - b.sortOrder);

function layOut(catalog: Catalog, program: Program): EventForm | undefined {
  const [stage] = program.programStages;
  if (!stage) return undefined;
  const all = bySortOrder(stage.programStageDataElements).flatMap(
    ({
      dataElement: id,
      compulsory,
      allowFutureDate,
      displayInReports: listed,
    }) => {
      const element = catalog.dataElements.get(id);
      return element
        ? [
            {
              ...fieldOf(catalog, element),
              id,
              compulsory,
              allowFutureDate,
              listed,
            },
          ]
        : [];
    },
  );
  const fields = new Map(all.map((field) => [field.id, field]));
  const sections = bySortOrder(stage.programStageSections)
    .map(({ id, displayName, dataElements }) => ({
      section: id,
      title: displayName,
      fields: dataElements.flatMap((each) => fields.get(each) ?? []),
    }))
    .filter((page) => page.fields.length > 0);
  const placed = new Set(sections.flatMap((page) => page.fields));
  const rest = chunk(
    all.filter((field) => !placed.has(field)),
    ROWS_PER_PAGE,
  );
  const pages = [...sections, ...rest.map((some) => ({ fields: some }))];
  const listed = all.filter((field) => field.listed);
  return {
    catalog,
    program,
    stage,
    fields,
    pages: pages.length > 0 ? pages : [{ fields: [] }],
    listFields: listed.length > 0 ? listed : all.slice(0, 3),
  };
}

const forms = perObject((catalog: Catalog) =>
  perObject((program: Program) => layOut(catalog, program)),
);

export function eventFormOf(
  catalog: Catalog,
  id: string,
): EventForm | undefined {
  const program = catalog.programs.get(id);
  return program && forms(catalog)(program);
}

const labelsOf = perObject(
  (field: Field) =>
    new Map(field.options?.map(({ code, displayName }) => [code, displayName])),
);

/** An answer as people read it: labels and names in place of codes and ids. */
export function answerLabel(
  catalog: Catalog,
  field: Field,
  value: string,
): string {
  if (field.valueType === "ORGANISATION_UNIT") return nameOf(catalog, value);
  const codes = field.valueType === "MULTI_TEXT" ? value.split(",") : [value];
  return codes.map((code) => labelsOf(field).get(code) ?? code).join(", ");
}

export function isLikelyDuplicate(
  { listFields }: EventForm,
  a: EventContent,
  b: EventContent,
): boolean {
  return (
    a.unit === b.unit &&
    a.date === b.date &&
    listFields.some(({ id }) => id in a.values) &&
    listFields.every(({ id }) => a.values[id] === b.values[id])
  );
}
