import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

/** A calendar day as `yyyy-MM-dd`. Days compare as strings. */
export type Day = string;

export const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

const pad = (number: number, width: number): string =>
  String(number).padStart(width, "0");

export function makeDay(year: number, month: number, date: number): Day {
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(date, 2)}`;
}

/** Local noon of the day, which no daylight saving change moves to another day. */
export function dayToDate(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function dateToDay(date: Date): Day {
  return makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

export function isRealDay(text: string): boolean {
  return (
    /^(?!0000)\d{4}-\d\d-\d\d$/.test(text) &&
    dateToDay(dayToDate(text)) === text
  );
}

export function shiftDays(day: Day, days: number): Day {
  return dateToDay(addDays(dayToDate(day), days));
}

export function shiftMonths(day: Day, months: number): Day {
  return dateToDay(addMonths(dayToDate(day), months));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(dayToDate(to), dayToDate(from));
}

export function monthName(day: Day): string {
  return MONTH_NAMES[Number(day.slice(5, 7)) - 1] ?? "";
}

/** `3 Mar`. */
export function formatDayMonth(day: Day): string {
  return `${Number(day.slice(8))} ${monthName(day).slice(0, 3)}`;
}

/** `3 Mar 2026`. */
export function formatDay(day: Day): string {
  return `${formatDayMonth(day)} ${day.slice(0, 4)}`;
}

/** `3 Mar 2026, 14:05`, in the reader's own zone. */
export function formatMoment(timestamp: string): string {
  const date = new Date(timestamp);
  return `${formatDay(dateToDay(date))}, ${pad(date.getHours(), 2)}:${pad(date.getMinutes(), 2)}`;
}
