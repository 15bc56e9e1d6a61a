import { toCsv } from "@shared/rules/csv";
import { type RescueFile, rescueFiles } from "@shared/rules/rescue";

import { wording } from "@/constants/wording";
import { shareText } from "@/lib/device/share";
import { SYNC_LOG } from "@/lib/storage/account-records";
import { placeOf } from "@/lib/storage/account-store";
import { type Session, todayOf } from "@/lib/stores/session";

const words = wording.settings;

export function exportLog(session: Session): Promise<void> {
  const rows = session.store.records
    .get(SYNC_LOG)
    .map(({ startedAt, finishedAt, result, detail }) => [
      startedAt,
      finishedAt,
      result,
      detail,
    ]);
  return shareText(
    `sync-log-${todayOf(session)}.csv`,
    "text/csv",
    toCsv([words.logColumns, ...rows]),
  );
}

export function unsentFiles({ store }: Session): RescueFile[] {
  return rescueFiles(
    [...store.sheets.unsettled].map(([name, sheet]) => [placeOf(name), sheet]),
    [...store.eventPages.unsettled.values()].flatMap(({ events }) => events),
  );
}

/** The work stays queued: nothing here shows that the file was ever imported. */
export function exportUnsent(
  session: Session,
  { kind, body }: RescueFile,
): Promise<void> {
  const name = `${words.files[kind]} ${session.profile.username} ${todayOf(session)}.json`;
  return shareText(
    name.toLowerCase(),
    "application/json",
    JSON.stringify(body, null, 2),
  );
}
