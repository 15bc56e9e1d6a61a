import type { EventPage } from "@shared/models/event";
import type { Place, Sheet } from "@shared/models/sheet";
import { EMPTY_PAGE, isPageSettled } from "@shared/rules/events/event-page";
import { EMPTY_SHEET, isSettled } from "@shared/rules/sheet";

import type { Disk } from "./disk";
import { Documents } from "./documents";
import { MetadataStore } from "./metadata-store";
import { Records } from "./records";
import { Summaries } from "./summaries";

/** Everything that one account keeps on the device. Every key starts with the account's id. */
export interface AccountStore {
  /** Named `<period>/<unit>`. */
  sheets: Documents<Sheet>;
  sheetSummaries: Summaries<Sheet>;
  /** Named `<program>/<page number>`. */
  eventPages: Documents<EventPage>;
  eventSummaries: Summaries<EventPage>;
  records: Records;
  metadata: MetadataStore;
}

export const sheetName = ({ period, unit }: Place): string =>
  `${period}/${unit}`;

export function placeOf(name: string): Place {
  const [period = "", unit = ""] = name.split("/");
  return { period, unit };
}

/**
 * Android can delete the database under a running app, which then writes back what it remembers.
 * A marker that is written only here shows that, and what was said about downloads is dropped.
 */
async function keysAfterAnyWipe(
  disk: Disk,
  account: string,
): Promise<string[]> {
  const marker = `${account}/intact`;
  const keys = await disk.keys(`${account}/`);
  if (keys.includes(marker)) return keys;
  const isClaim = (key: string): boolean =>
    key.startsWith(`${account}/r/downloaded`) ||
    key.startsWith(`${account}/sum/`);
  await disk.remove(keys.filter(isClaim));
  await disk.set(marker, "1");
  return keys.filter((key) => !isClaim(key));
}

/** `onCacheFault` hears of caches that could not be written; no data is at stake then. */
export function openAccountStore(
  disk: Disk,
  account: string,
  onCacheFault: (error: unknown) => void,
): Promise<AccountStore> {
  return disk.inTurn(async () => {
    const keys = await keysAfterAnyWipe(disk, account);
    const [records, sheets, eventPages] = await Promise.all([
      Records.open(disk, account, keys),
      Documents.open(
        disk,
        account,
        { tag: "s", empty: EMPTY_SHEET, isSettled },
        keys,
      ),
      Documents.open(
        disk,
        account,
        { tag: "e", empty: EMPTY_PAGE, isSettled: isPageSettled },
        keys,
      ),
    ]);
    return {
      sheets,
      sheetSummaries: new Summaries(sheets, onCacheFault),
      eventPages,
      eventSummaries: new Summaries(eventPages, onCacheFault),
      records,
      metadata: new MetadataStore(disk, account, records),
    };
  });
}
