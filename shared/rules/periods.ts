import { startOfWeek } from "date-fns/startOfWeek";

import {
  type Day,
  dateToDay,
  daysBetween,
  dayToDate,
  formatDay,
  formatDayMonth,
  isRealDay,
  makeDay,
  monthName,
  shiftDays,
  shiftMonths,
} from "./days";

export interface Period {
  id: string;
  type: PeriodType;
  start: Day;
  end: Day;
}

/** A way of cutting a year into numbered periods. Ids are `<year><infix><number><suffix>`. */
interface Scheme {
  unit: "week" | "month";
  length: number;
  yearStart(year: number): Day;
  infix: string;
  /** Digits of the number; 0 when a year has one period, and so no number. */
  width: number;
  suffix: string;
}

/** Week 1 is the one that holds 4 January. */
function weeks(
  infix: string,
  weekStartsOn: 0 | 1 | 3 | 4 | 5 | 6,
  length = 1,
): Scheme {
  const yearStart = (year: number): Day =>
    dateToDay(startOfWeek(dayToDate(makeDay(year, 1, 4)), { weekStartsOn }));
  return { unit: "week", length, yearStart, infix, width: 1, suffix: "" };
}

/** Years that start in November are named for the year they end in. */
function months(infix: string, length: number, firstMonth = 1): Scheme {
  const yearStart = (year: number): Day =>
    makeDay(firstMonth === 11 ? year - 1 : year, firstMonth, 1);
  return {
    unit: "month",
    length,
    yearStart,
    infix,
    width: length === 12 ? 0 : 1,
    suffix: "",
  };
}

const SCHEMES = {
  Weekly: weeks("W", 1),
  WeeklyWednesday: weeks("WedW", 3),
  WeeklyThursday: weeks("ThuW", 4),
  WeeklyFriday: weeks("FriW", 5),
  WeeklySaturday: weeks("SatW", 6),
  WeeklySunday: weeks("SunW", 0),
  BiWeekly: weeks("BiW", 1, 2),
  Monthly: { ...months("", 1), width: 2 },
  BiMonthly: { ...months("", 2), width: 2, suffix: "B" },
  Quarterly: months("Q", 3),
  QuarterlyNov: months("NovQ", 3, 11),
  SixMonthly: months("S", 6),
  SixMonthlyApril: months("AprilS", 6, 4),
  SixMonthlyNov: months("NovS", 6, 11),
  Yearly: months("", 12),
  FinancialFeb: months("Feb", 12, 2),
  FinancialApril: months("April", 12, 4),
  FinancialJuly: months("July", 12, 7),
  FinancialAug: months("Aug", 12, 8),
  FinancialSep: months("Sep", 12, 9),
  FinancialOct: months("Oct", 12, 10),
  FinancialNov: months("Nov", 12, 11),
} satisfies Record<string, Scheme>;

type NumberedType = keyof typeof SCHEMES;
export type PeriodType = NumberedType | "Daily";

export function isPeriodType(name: string): name is PeriodType {
  return name === "Daily" || Object.hasOwn(SCHEMES, name);
}

export function isYearLong(type: PeriodType): boolean {
  return type !== "Daily" && SCHEMES[type].width === 0;
}

function numbered(type: NumberedType, year: number, number: number): Period {
  const { unit, length, yearStart, infix, width, suffix } = SCHEMES[type];
  const after = (count: number): Day =>
    unit === "week"
      ? shiftDays(yearStart(year), count * length * 7)
      : shiftMonths(yearStart(year), count * length);
  const digits = width === 0 ? "" : String(number).padStart(width, "0");
  return {
    id: `${year}${infix}${digits}${suffix}`,
    type,
    start: after(number - 1),
    end: shiftDays(after(number), -1),
  };
}

export function periodContaining(type: PeriodType, day: Day): Period {
  if (type === "Daily")
    return { id: day.replaceAll("-", ""), type, start: day, end: day };
  const { unit, length, yearStart } = SCHEMES[type];
  let year = Number(day.slice(0, 4)) + 1;
  while (yearStart(year) > day) year -= 1;
  const first = yearStart(year);
  const monthIndex = (of: Day): number =>
    Number(of.slice(0, 4)) * 12 + Number(of.slice(5, 7));
  const elapsed =
    unit === "week"
      ? daysBetween(first, day) / 7
      : monthIndex(day) - monthIndex(first);
  return numbered(type, year, Math.floor(elapsed / length) + 1);
}

function readId(id: string): Period | null {
  if (/^[1-9]\d{7}$/.test(id)) {
    const day = `${id.slice(0, 4)}-${id.slice(4, 6)}-${id.slice(6)}`;
    return isRealDay(day) ? periodContaining("Daily", day) : null;
  }
  const [, year, infix, digits, suffix] =
    /^([1-8]\d{3})([A-Za-z]*)(\d{0,2})(B?)$/.exec(id) ?? [];
  const type = (Object.keys(SCHEMES) as NumberedType[]).find((name) => {
    const scheme = SCHEMES[name];
    return (
      scheme.infix === infix &&
      scheme.suffix === suffix &&
      (scheme.width === 0) === !digits
    );
  });
  if (!type) return null;
  const period = periodContaining(
    type,
    numbered(type, Number(year), Number(digits || 1)).start,
  );
  return period.id === id ? period : null;
}

const known = new Map<string, Period>();

/** The period with exactly this id, or `null` if the id names none. */
export function parsePeriod(id: string): Period | null {
  const period = known.get(id) ?? readId(id);
  if (period) known.set(id, period);
  return period;
}

/** For ids that came from our own lists or store, where a bad one is a bug. */
export function periodOf(id: string): Period {
  const period = parsePeriod(id);
  if (!period) throw new Error(`Not a period: ${id}`);
  return period;
}

/** The period `steps` later, or earlier when negative. */
export function shiftPeriod(period: Period, steps: number): Period {
  let current = period;
  for (let step = 0; step < Math.abs(steps); step += 1) {
    // The 27th fortnight of a long year overlaps the next year's first, so step from within it.
    const ahead = current.id.endsWith("BiW27")
      ? shiftDays(current.start, 7)
      : shiftDays(current.end, 1);
    current = periodContaining(
      period.type,
      steps > 0 ? ahead : shiftDays(current.start, -1),
    );
  }
  return current;
}

/** The periods of a type that touch `from`..`to`, oldest first. */
export function periodsTouching(
  type: PeriodType,
  from: Day,
  to: Day,
): Period[] {
  const periods: Period[] = [];
  for (
    let next = periodContaining(type, from);
    next.start <= to;
    next = shiftPeriod(next, 1)
  ) {
    periods.push(next);
  }
  return periods;
}

/** `March 2026`, `Week 9 2026 (23 Feb – 1 Mar)`, `January – March 2026`. */
export function periodName({ id, type, start, end }: Period): string {
  if (type === "Daily") return formatDay(start);
  if (type === "Yearly") return id;
  const [startYear, endYear] = [start.slice(0, 4), end.slice(0, 4)];
  if (type === "Monthly") return `${monthName(start)} ${startYear}`;
  if (SCHEMES[type].unit === "week") {
    const label = type === "BiWeekly" ? "Bi-week" : "Week";
    const number = id.slice(id.lastIndexOf("W") + 1);
    return `${label} ${number} ${id.slice(0, 4)} (${formatDayMonth(start)} – ${formatDayMonth(end)})`;
  }
  const from =
    startYear === endYear
      ? monthName(start)
      : `${monthName(start)} ${startYear}`;
  return `${from} – ${monthName(end)} ${endYear}`;
}
