import type { ReactElement } from "react";
import { WebView } from "react-native-webview";

export type ReportViewProps = { title: string; html: string };

/** Shows a page with scripts off. Every address passes the whitelist, or it would open a browser. */
export function ReportView({ title, html }: ReportViewProps): ReactElement {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      allowsLinkPreview={false}
      dataDetectorTypes={["none"]}
    />
  );
}
