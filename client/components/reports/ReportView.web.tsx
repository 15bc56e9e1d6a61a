import type { ReactElement } from "react";

import type { ReportViewProps } from "./ReportView";

const FILL = { flex: 1, width: "100%", minHeight: 0, border: 0 };

export function ReportView({ title, html }: ReportViewProps): ReactElement {
  // Keyed, since a frame that changes its page adds an entry to the browser's history.
  return (
    <iframe key={html} title={title} sandbox="" srcDoc={html} style={FILL} />
  );
}
