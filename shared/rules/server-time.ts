import type { Day } from "./days";

const MINUTE = 60_000;
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Java also names zones by a fixed offset, which `Intl` does not take. */
const FIXED_ZONE = /^(?:Etc\/)?(?:UTC|GMT|Z)(?:([+-])(\d\d):(\d\d))?$/;

/** How far a zone's wall clock is ahead of UTC at an instant, in milliseconds. */
export function zoneOffset(zone: string, instant: number): number {
  const fixed = FIXED_ZONE.exec(zone);
  if (fixed) {
    const [, sign, hours = 0, minutes = 0] = fixed;
    return (
      (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE
    );
  }
  const formatter =
    formatters.get(zone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone: zone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
  formatters.set(zone, formatter);
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] =
    formatter.format(instant).match(/\d+/g)?.map(Number) ?? [];
  const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wall - Math.floor(instant / MINUTE) * MINUTE;
}

/** An instant as DHIS2 writes its own time: `2026-01-05T10:00:00.000`, with no zone. */
export function wallClock(instant: number, zone: string): string {
  return new Date(instant + zoneOffset(zone, instant))
    .toISOString()
    .slice(0, -1);
}

export function instantOf(wall: string, zone: string): number {
  const asUtc = Date.parse(`${wall.slice(0, 23)}Z`);
  return asUtc - zoneOffset(zone, asUtc - zoneOffset(zone, asUtc));
}

export function dayIn(instant: number, zone: string): Day {
  return wallClock(instant, zone).slice(0, 10);
}

/** The two clocks, read together at the last contact with the server. */
export interface ClockReading {
  server: number;
  phone: number;
}

const TOLERANCE = 10 * MINUTE;

/** `reset`: earlier than the last contact. `skewed`: it was far from the server's then. */
export function clockFault(
  now: number,
  last: ClockReading,
): "reset" | "skewed" | null {
  if (Math.abs(last.phone - last.server) > TOLERANCE) return "skewed";
  return now < last.server - TOLERANCE ? "reset" : null;
}

/** Time cannot be earlier than the last contact, whatever a phone that lost its battery says. */
export function trustedNow(now: number, last: ClockReading): number {
  return Math.max(now, last.server);
}
