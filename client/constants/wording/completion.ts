import { plural } from "./plural";

export const completion = {
  complete: "Complete",
  uncomplete: "Uncomplete",
  completeAnyway: "Complete anyway",
  keepEditing: "Keep editing",
  blocked: (count: number): string =>
    `Fix ${plural(count, "problem")} to complete`,
  warned: (count: number): string =>
    `Check ${plural(count, "thing")} before completing`,
  emptyTitle: "Complete an empty form?",
  emptyBody:
    "Nothing has been entered. Completing it reports that there was nothing to enter.",
  missing: "This field is compulsory.",
  signed: (by: string, day: string): string =>
    ["Completed", by && `by ${by}`, day && `on ${day}`]
      .filter(Boolean)
      .join(" "),
  readOnly: "Uncomplete it to make changes.",
};
