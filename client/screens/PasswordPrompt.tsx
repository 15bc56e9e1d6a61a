import type { ReactElement } from "react";

import { ActionButton } from "@/components/ActionButton";
import { BottomSheet } from "@/components/BottomSheet";
import { Label } from "@/components/Label";
import { TextField } from "@/components/TextField";
import { usePasswordPrompt } from "@/hooks/usePasswordPrompt";
import { wording } from "@/constants/wording";

const words = wording.signIn;

/** Asks for the password that sync needs, without leaving the screen. */
export function PasswordPrompt(): ReactElement | null {
  const { reason, username, password, error, busy, change, submit, close } =
    usePasswordPrompt();
  if (!reason) return null;
  return (
    <BottomSheet title={words.again.title} onClose={close}>
      <Label>{words.again[reason]}</Label>
      <Label variant="strong">{username}</Label>
      <TextField
        label={words.password}
        secureTextEntry
        autoFocus
        value={password}
        error={error}
        onChangeText={change}
        onSubmitEditing={submit}
      />
      <ActionButton
        label={busy ? words.checking : words.submit}
        disabled={busy}
        onPress={submit}
      />
    </BottomSheet>
  );
}
