import type Feather from "@expo/vector-icons/Feather";

import type { Tone } from "./palettes";
import { wording } from "./wording";

export type IconName = keyof typeof Feather.glyphMap;

/** Colour alone tells no two statuses apart: each has its own icon and word. */
export interface StatusLook {
  word: string;
  icon: IconName;
  tone: Tone;
}

const words = wording.statuses;

export const STATUSES = {
  empty: { word: words.empty, icon: "circle", tone: "muted" },
  notDownloaded: {
    word: words.notDownloaded,
    icon: "download-cloud",
    tone: "muted",
  },
  draft: { word: words.draft, icon: "edit-3", tone: "draft" },
  complete: { word: words.complete, icon: "check-circle", tone: "complete" },
  unsent: { word: words.unsent, icon: "arrow-up-circle", tone: "draft" },
  syncing: { word: words.syncing, icon: "refresh-cw", tone: "draft" },
  synced: { word: words.synced, icon: "cloud", tone: "synced" },
  smsSent: { word: words.smsSent, icon: "message-square", tone: "sms" },
  error: { word: words.error, icon: "alert-triangle", tone: "error" },
  locked: { word: words.locked, icon: "lock", tone: "muted" },
} satisfies Record<string, StatusLook>;
