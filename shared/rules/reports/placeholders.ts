import type { Operand } from "../aggregation/elements";
import type { Catalog } from "../catalog";
import { escapeHtml } from "./html";

const PLACEHOLDER =
  /\[([A-Za-z][A-Za-z0-9]{10})(?:\.([A-Za-z][A-Za-z0-9]{10}))?\]/g;

/** `[Information]`, `[OrgUnitName]` and `[January2026]` have the shape of an id. */
const WORD = /^([A-Z]?[a-z]{2,}([A-Z][a-z]{2,})*|[A-Z]+)\d*$/;

/** Replaces `[element]` and `[element.combo]`. Other bracketed text is left alone. */
export function fillPlaceholders(
  catalog: Catalog,
  html: string,
  textOf: (operand: Operand) => string,
): string {
  return html.replace(
    PLACEHOLDER,
    (match, element: string, combo: string | undefined) =>
      !combo && WORD.test(element) && !catalog.dataElements.has(element)
        ? match
        : escapeHtml(textOf({ element, combo })),
  );
}

export const operandId = ({ element, combo = "" }: Operand): string =>
  `${element}.${combo}`;

export function operandsIn(catalog: Catalog, html: string): Operand[] {
  const found = new Map<string, Operand>();
  fillPlaceholders(catalog, html, (operand) => {
    found.set(operandId(operand), operand);
    return "";
  });
  return [...found.values()];
}
