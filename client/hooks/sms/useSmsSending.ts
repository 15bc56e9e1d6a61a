import { useState } from "react";

import type { FormRef, Sheet } from "@shared/models/sheet";
import type { SmsPart, SmsPlan } from "@shared/rules/sms/compose";

import { useRecord, useSession } from "@/hooks/useSession";
import { confirmSms, openSms, planSms } from "@/lib/actions/sms";
import { inBackground } from "@/lib/actions/trouble";
import { GATEWAY_NUMBER } from "@/lib/storage/settings";
import { describeError } from "@/lib/sync/describe-error";

/** The plan is fixed while the sheet is open, so that parts keep their numbers. */
export interface SmsProgress {
  plan: SmsPlan;
  /** How many parts the user has confirmed. */
  sent: number;
  /** The composer was opened, and the user has not yet said what came of it. */
  asking: boolean;
  error?: string;
}

export interface SmsSending {
  gateway: string;
  progress: SmsProgress | null;
  begin(): void;
  compose(): void;
  confirm(): void;
  deny(): void;
  close(): void;
}

/** `latest` stores what is still being typed, and gives `null` if it could not. */
export function useSmsSending(
  form: FormRef,
  latest: () => Promise<Sheet | null>,
): SmsSending {
  const session = useSession();
  const [progress, setProgress] = useState<SmsProgress | null>(null);
  const change = (next: Partial<SmsProgress>): void =>
    setProgress((known) => known && { ...known, error: undefined, ...next });

  async function begin(): Promise<void> {
    const sheet = await latest();
    if (!sheet) return;
    setProgress({
      plan: planSms(session, form, sheet),
      sent: 0,
      asking: false,
    });
  }

  function onPart(
    work: (part: SmsPart, plan: SmsPlan) => Promise<void>,
    next: Partial<SmsProgress>,
  ): void {
    const part = progress?.plan.parts[progress.sent];
    if (!part) return;
    work(part, progress.plan).then(
      () => change(next),
      (error: unknown) => change({ error: describeError(error) }),
    );
  }

  return {
    gateway: useRecord(GATEWAY_NUMBER),
    progress,
    begin: () => inBackground(begin()),
    compose: () =>
      onPart((part, plan) => openSms(session, form, part, plan.completes), {
        asking: true,
      }),
    confirm: () =>
      onPart((part) => confirmSms(session, form, part), {
        asking: false,
        sent: (progress?.sent ?? 0) + 1,
      }),
    deny: () => change({ asking: false }),
    close: () => setProgress(null),
  };
}
