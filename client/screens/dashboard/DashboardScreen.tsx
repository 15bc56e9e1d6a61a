import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Page } from "@/components/Page";
import { wording } from "@/constants/wording";

export default function DashboardScreen(): ReactElement {
  return (
    <Page title={wording.common.appName}>
      <EmptyState icon="tool" title={wording.common.notBuilt} />
    </Page>
  );
}
