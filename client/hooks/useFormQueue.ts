import { useCallback, useMemo, useSyncExternalStore } from "react";
import { useIsFocused } from "@react-navigation/native";

import type { Failure } from "@shared/models/delivery";
import type { FormRef } from "@shared/models/sheet";

import {
  keepMyValues,
  retryInForm,
  takeServerCompletion,
  takeServerValues,
} from "@/lib/actions/resolve-forms";
import { REMEMBERED_NAMES } from "@/lib/actions/remember-names";
import { inBackground } from "@/lib/actions/trouble";
import {
  describeFailure,
  type QueuedForm,
  queuedForms,
  type QueueLine,
} from "@/lib/views/queue-views";

import { useRecord, useSession } from "./useSession";

export type { QueuedForm, QueueLine };

type Target = Pick<QueueLine, "keys" | "isCompletion">;

export interface FormQueue {
  forms: QueuedForm[];
  describe(failure: Failure): string;
  retry(form: FormRef, target: Target): void;
  keepMine(form: FormRef, target: Target): void;
  takeTheirs(form: FormRef, target: Target): void;
}

/** It is not worked out while another screen is in front, where it would slow each edit. */
export function useFormQueue(): FormQueue {
  const session = useSession();
  const { catalog, store } = session;
  const names = useRecord(REMEMBERED_NAMES);
  const focused = useIsFocused();
  const snapshot = useCallback(
    () => (focused ? store.sheets.unsettled : null),
    [focused, store],
  );
  const unsettled = useSyncExternalStore(store.sheets.subscribe, snapshot);
  return {
    forms: useMemo(
      () => (unsettled ? queuedForms(catalog, unsettled, names) : []),
      [catalog, unsettled, names],
    ),
    describe: (failure) => describeFailure(catalog, failure),
    retry: (form, { keys }) => inBackground(retryInForm(form, keys)),
    keepMine: (form, { keys }) =>
      inBackground(keepMyValues(session, form, keys)),
    takeTheirs: (form, { keys, isCompletion }) =>
      inBackground(
        isCompletion
          ? takeServerCompletion(session, form)
          : takeServerValues(session, form, keys),
      ),
  };
}
