import { useEffect, useMemo, useState } from "react";
import { AppState, Keyboard } from "react-native";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useStore } from "zustand";

import { isEmpty } from "@shared/rules/collections";

import {
  Autosave,
  type FieldWriter,
  type Unsaved,
} from "@/lib/actions/autosave";

interface Focusable {
  focus(): void;
}

/** The text inputs on screen, and the one that should take the focus once it is there. */
class Inputs {
  private readonly mounted = new Map<string, Focusable>();
  private awaited: string | null = null;

  readonly register = (id: string, input: Focusable | null): void => {
    if (input) this.mounted.set(id, input);
    else this.mounted.delete(id);
    if (input && id === this.awaited) this.focus(id);
  };

  /** Waits a moment, so that a sheet which is closing does not take the focus back. */
  readonly focus = (id: string): void => {
    this.awaited = this.mounted.has(id) ? null : id;
    setTimeout(() => this.mounted.get(id)?.focus(), 50);
  };

  readonly focusFirst = (ids: string[]): boolean => {
    const input = this.mounted.get(
      ids.find((id) => this.mounted.has(id)) ?? "",
    );
    input?.focus();
    return input !== undefined;
  };
}

/** Commits all typed text and leaves its field, which from then on shows what is stored. */
export function leaveFields(autosave: Autosave): Promise<boolean> {
  Keyboard.dismiss();
  return autosave.flush();
}

export interface FieldEntry {
  autosave: Autosave;
  unsaved: Record<string, Unsaved>;
  register: Inputs["register"];
  /** Focuses a field, now or when it appears. */
  focus: Inputs["focus"];
  /** Focuses the first of these that is a text input on screen; false if none is. */
  focusFirst: Inputs["focusFirst"];
  /** Set while the user is asked whether to leave text that could not be stored. */
  leaving: { confirm(): void; cancel(): void } | null;
}

/** Autosave and focus for one form: saves on leaving and in the background. Memoise `writer`. */
export function useFieldEntry(writer: FieldWriter): FieldEntry {
  const autosave = useMemo(() => new Autosave(writer), [writer]);
  const [{ register, focus, focusFirst }] = useState(() => new Inputs());
  const unsaved = useStore(autosave.unsaved);
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<FieldEntry["leaving"]>(null);

  useEffect(() => {
    const watch = AppState.addEventListener("change", (state) => {
      if (state !== "active") void leaveFields(autosave);
    });
    return () => {
      watch.remove();
      void autosave.flush();
    };
  }, [autosave]);

  usePreventRemove(!isEmpty(unsaved), ({ data }) =>
    setLeaving({
      cancel: () => setLeaving(null),
      confirm() {
        autosave.abandon();
        navigation.dispatch(data.action);
      },
    }),
  );
  return { autosave, unsaved, register, focus, focusFirst, leaving };
}
