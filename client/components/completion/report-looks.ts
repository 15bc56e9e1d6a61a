import type { ReportState } from "@shared/rules/completion-grid";

import { STATUSES, type StatusLook } from "@/constants/statuses";
import { wording } from "@/constants/wording";

const { states } = wording.completion;

export const REPORT_LOOKS: Record<ReportState, StatusLook> = {
  onTime: { word: states.onTime, icon: "check-circle", tone: "synced" },
  late: { word: states.late, icon: "clock", tone: "warning" },
  started: { word: states.started, icon: "edit-3", tone: "complete" },
  missing: { word: states.missing, icon: "x-circle", tone: "error" },
  notExpected: { word: states.notExpected, icon: "minus", tone: "muted" },
  notDownloaded: STATUSES.notDownloaded,
};
