import type { SmsSize } from "@shared/rules/sms/alphabet";
import type { Omission, SmsRefusal } from "@shared/rules/sms/compose";

import { plural } from "./plural";

export const sms = {
  send: "Send by SMS",
  to: (number: string): string => `To ${number}`,
  part: (number: number, count: number): string =>
    `Message ${number} of ${count}`,
  size: ({ used, limit }: SmsSize): string => `${used} of ${limit} characters`,
  open: "Open SMS app",
  question: "Did you send the message?",
  confirm: "Yes, I sent it",
  deny: "Not sent",
  done: "Done",
  sent: (count: number): string =>
    `${plural(count, "value")} sent by SMS. Each stays queued until an internet sync confirms it.`,
  repeat:
    "These values were sent by SMS before. Send them again only if the message did not arrive.",
  completes:
    "The server will mark this form complete when it gets these values.",
  staysOpen: "This message will not mark the form complete on the server.",
  noGateway:
    "No SMS gateway number is set. Enter it in Settings; your supervisor has the number.",
  openSettings: "Open Settings",
  noComposer: "This device has no app that can send an SMS.",
  leftOut: "Not in the message",
  needed: "Needed in every message",
  refusals: {
    noCommand: "This form has no SMS command. Your administrator can add one.",
    unclearCommand:
      "The server could misread this form's SMS command. Ask your administrator to give it a name that is in no other command, and a plain separator.",
    severalUnits:
      "Your account has several organisation units, and an SMS cannot say which one it is for. Sync by internet instead.",
    otherUnit:
      "The server would file an SMS under your account's own organisation unit, not this one. Sync by internet instead.",
    attribute:
      "An SMS cannot say which partner or project this form is for. Sync by internet instead.",
    otherPeriod:
      "An SMS carries no year, so the server could file this one under another period. Sync by internet instead.",
    compulsory: "The server refuses a message without the values below.",
    nothingUnsent: "This form has no unsent values.",
    nothingFits:
      "None of the unsent values can go by SMS. Sync by internet instead.",
  } satisfies Record<SmsRefusal, string>,
  omissions: {
    noCode: "Has no SMS code",
    emptied: "Is empty, and an SMS cannot carry an empty value",
    conflict: "Someone else changed it; choose a value in Sync",
    unfinished: "Holds text that is not a valid value",
    characters: "Has characters that a command cannot carry",
    tooLong: "Is too long for one message",
  } satisfies Record<Omission, string>,
};
