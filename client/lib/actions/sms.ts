import type { FormRef, Sheet } from "@shared/models/sheet";
import {
  composeSms,
  type SmsPart,
  type SmsPlan,
} from "@shared/rules/sms/compose";
import { markTexted, noteTexting } from "@shared/rules/sms/marking";

import { wording } from "@/constants/wording";
import { openComposer } from "@/lib/device/sms";
import { sheetName } from "@/lib/storage/account-store";
import { GATEWAY_NUMBER } from "@/lib/storage/settings";
import { type Session, timestampOf, todayOf } from "@/lib/stores/session";
import { Refusal } from "@/lib/sync/describe-error";

export function planSms(
  session: Session,
  form: FormRef,
  sheet: Sheet,
): SmsPlan {
  const { catalog, profile } = session;
  return composeSms(
    catalog,
    form,
    sheet,
    profile.organisationUnits,
    todayOf(session),
  );
}

export async function openSms(
  session: Session,
  form: FormRef,
  part: SmsPart,
  completes: boolean,
): Promise<void> {
  const { sheets, records } = session.store;
  await sheets.update(sheetName(form), (sheet) =>
    noteTexting(sheet, form, part, completes, timestampOf(session)),
  );
  await openComposer(records.get(GATEWAY_NUMBER), part.text).catch(() => {
    throw new Refusal(wording.sms.noComposer);
  });
}

export async function confirmSms(
  { store }: Session,
  form: FormRef,
  part: SmsPart,
): Promise<void> {
  await store.sheets.update(sheetName(form), (sheet) =>
    markTexted(sheet, part),
  );
}
