import {
  dataSetsHolding,
  elementProblem,
  type Operand,
} from "../aggregation/elements";
import { lengthOf } from "../aggregation/time";
import type { Catalog, PeriodicDataSet } from "../catalog";
import { groupBy, unique } from "../collections";
import { type Day, shiftMonths } from "../days";
import { formLayout, type FormRow } from "../form-layout";
import {
  type Period,
  periodContaining,
  periodsTouching,
  type PeriodType,
} from "../periods";
import { escapeHtml, inertHtml } from "./html";
import { operandsIn } from "./placeholders";

export interface Template {
  id: string;
  name: string;
  html: string;
  /** With none, the report gets its figures from the server's analytics. */
  operands: Operand[];
  /** Those that collect its elements. */
  dataSets: PeriodicDataSet[];
}

function templateOf(
  catalog: Catalog,
  id: string,
  name: string,
  html: string,
): Template {
  const operands = operandsIn(catalog, html);
  const dataSets = unique(
    operands.flatMap(({ element }) => dataSetsHolding(catalog, element)),
  );
  return { id, name, html, operands, dataSets };
}

/** Names come from the server, and one with brackets must not be read as a placeholder. */
const label = (text: string): string =>
  escapeHtml(text).replace(/\[/g, "&#91;");

const columnsOf = ({ cells }: FormRow): string[] =>
  cells.length > 1 ? cells.map((cell) => cell.label) : [];

function tableOf(rows: FormRow[], total: string): string {
  const [first] = rows;
  const head = ["", ...(first ? columnsOf(first) : []), total]
    .map((text) => `<th scope="col">${label(text)}</th>`)
    .join("");
  const lines = rows.map(({ field, cells }) => {
    const operands =
      cells.length > 1 ? cells.map(({ operand }) => operand) : [];
    const figures = [...operands, field.element.id]
      .map((id) => `<td>[${id}]</td>`)
      .join("");
    return `<tr><th scope="row">${label(field.label)}</th>${figures}</tr>`;
  });
  return `<table><thead><tr>${head}</tr></thead>${lines.join("")}</table>`;
}

/** A data set's form as tables of totals. Fields that hold no number are left out. */
function totalsHtml(
  catalog: Catalog,
  dataSet: PeriodicDataSet,
  total: string,
): string {
  const sections = groupBy(
    formLayout(catalog, dataSet).pages,
    ({ title }) => title ?? "",
  );
  return [...sections]
    .flatMap(([title, pages]) => {
      const rows = pages
        .flatMap((page) => page.rows)
        .filter(
          ({ field }) =>
            elementProblem(catalog, field.element.id) !== "notNumeric",
        );
      const tables = [
        ...groupBy(rows, (row) => columnsOf(row).join("\n")).values(),
      ];
      return [
        title && rows.length > 0 ? `<h2>${label(title)}</h2>` : "",
        ...tables.map((some) => tableOf(some, total)),
      ];
    })
    .join("");
}

export function serverTemplate(
  catalog: Catalog,
  id: string,
): Template | undefined {
  const report = catalog.reports.get(id);
  return (
    report &&
    templateOf(catalog, id, report.displayName, inertHtml(report.designContent))
  );
}

/** `total` heads the last column. */
export function totalsTemplate(
  catalog: Catalog,
  dataSet: PeriodicDataSet,
  total: string,
): Template {
  return templateOf(
    catalog,
    dataSet.id,
    dataSet.displayName,
    totalsHtml(catalog, dataSet, total),
  );
}

const ROLL_UPS: PeriodType[] = ["Monthly", "Quarterly", "Yearly"];

/** The types that its data is collected in, and the longer usual ones; the shortest first. */
export function periodTypesOf({ dataSets }: Template): PeriodType[] {
  const days = (type: PeriodType): number =>
    lengthOf(periodContaining(type, "2026-01-15"));
  const own = dataSets.map(({ periodType }) => periodType);
  const longer = ROLL_UPS.filter(
    (type) => own.length === 0 || own.some((each) => days(type) > days(each)),
  );
  return unique([...own, ...longer]).sort((a, b) => days(a) - days(b));
}

/** Newest first, from the running period back. */
export function reportPeriods(type: PeriodType, today: Day): Period[] {
  return periodsTouching(
    type,
    shiftMonths(today, type === "Daily" ? -12 : -60),
    today,
  ).reverse();
}
