import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Page } from "@/components/Page";
import { wording } from "@/constants/wording";
import type { ScreenProps } from "@/navigation/routes";

export default function DrillDownScreen({
  navigation,
}: ScreenProps<"DrillDown">): ReactElement {
  return (
    <Page title={wording.common.appName} onBack={navigation.goBack}>
      <EmptyState icon="tool" title={wording.common.notBuilt} />
    </Page>
  );
}
