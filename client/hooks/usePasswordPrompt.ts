import { useState } from "react";

import { renewPassword } from "@/lib/actions/sync";
import { inBackground } from "@/lib/actions/trouble";
import { useSyncState } from "@/lib/stores/sync-state";
import { describeError } from "@/lib/sync/describe-error";
import { wording } from "@/constants/wording";

import { useSession } from "./useSession";

interface PasswordPrompt {
  /** Why the password is asked for, while it is. */
  reason: "refused" | "missing" | null;
  username: string;
  password: string;
  error?: string;
  busy: boolean;
  change(password: string): void;
  submit(): Promise<void>;
  close(): void;
}

export function usePasswordPrompt(): PasswordPrompt {
  const session = useSession();
  const reason = useSyncState((state) =>
    state.askingPassword ? state.password : null,
  );
  const [password, change] = useState("");
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  function close(): void {
    change("");
    setError(undefined);
    useSyncState.setState({ askingPassword: false });
  }
  async function submit(): Promise<void> {
    if (!password) return setError(wording.signIn.passwordMissing);
    setBusy(true);
    try {
      inBackground((await renewPassword(session, password)).synced);
      close();
    } catch (failure) {
      setError(describeError(failure));
    }
    setBusy(false);
  }
  return {
    reason,
    username: session.profile.username,
    password,
    error,
    busy,
    change,
    submit,
    close,
  };
}
