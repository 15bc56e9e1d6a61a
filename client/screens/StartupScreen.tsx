import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Page } from "@/components/Page";
import type { Startup } from "@/hooks/useAppState";
import { wording } from "@/constants/wording";

const words = wording.common;

export default function StartupScreen(startup: Startup): ReactElement | null {
  if (startup.state === "starting") return null;
  return (
    <Page title={words.appName}>
      {startup.state === "failed" ? (
        <EmptyState
          icon="alert-triangle"
          title={words.cannotStart}
          body={startup.message}
        />
      ) : (
        <EmptyState
          icon="copy"
          title={words.otherTabTitle}
          body={words.otherTabBody}
        />
      )}
    </Page>
  );
}
