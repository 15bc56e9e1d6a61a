import { Component, type ReactNode } from "react";

import { wording } from "@/constants/wording";

import { ActionButton } from "./ActionButton";
import { EmptyState } from "./EmptyState";
import { Label } from "./Label";
import { Page } from "./Page";

/** Shows a way back in place of a blank screen. Open forms save their text as they unmount. */
export class CrashGuard extends Component<
  { children: ReactNode },
  { cause: string | null }
> {
  override state: { cause: string | null } = { cause: null };

  static getDerivedStateFromError(error: unknown): { cause: string } {
    return { cause: String(error) };
  }

  override render(): ReactNode {
    if (this.state.cause === null) return this.props.children;
    const { appName, crashTitle, crashBody, crashRetry } = wording.common;
    return (
      <Page title={appName}>
        <EmptyState icon="alert-triangle" title={crashTitle} body={crashBody} />
        <ActionButton
          label={crashRetry}
          onPress={() => this.setState({ cause: null })}
        />
        <Label variant="caption" tone="muted">
          {this.state.cause}
        </Label>
      </Page>
    );
  }
}
