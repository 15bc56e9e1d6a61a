/** What one series counts. `id` is that of its element, indicator, data set or program. */
export type Series =
  | { kind: "element"; id: string; combo?: string }
  | { kind: "indicator"; id: string }
  | { kind: "reports"; id: string; metric: string }
  | { kind: "events"; id: string; answer?: { element: string; code: string } };

export type ChartType = "bar" | "line" | "table";

/** Something that keeps the phone from computing a card. */
export interface Lack {
  kind:
    | "notOnPhone"
    | "notNumeric"
    | "aggregationType"
    | "formula"
    | "itemType"
    | "percentStacking"
    | "categories"
    | "groups"
    | "yearOverYear"
    | "summedSeries"
    | "cumulative"
    | "periods"
    | "units";
  what?: string;
}

export interface Card {
  id: string;
  title: string;
  type: ChartType;
  series: Series[];
  over: "periods" | "units";
  /** Period ids, and relative periods such as `LAST_12_MONTHS`. */
  periods: string[];
  /** Absent for the user's own units. */
  units?: string[];
  /** Whether each unit, or each period, stands alone or all are taken together. */
  splitUnits: boolean;
  splitPeriods: boolean;
  cumulative?: boolean;
  lacks?: Lack[];
}

export interface Board {
  id: string;
  title: string;
  cards: Card[];
}

export type Grain = "Weekly" | "Monthly" | "Quarterly" | "Yearly";

/** The months up to today, or fixed days as `yyyy-MM-dd`. */
export type Range = { grain: Grain } & (
  { months: number } | { from: string; to: string }
);

/** What is absent is left to each card. */
export interface Filters {
  unit?: string;
  range?: Range;
}
