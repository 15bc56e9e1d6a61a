import { readServerAddress } from "@shared/rules/server-address";

import { wording } from "@/constants/wording";
import { BadReply, Interruption } from "@/lib/api/faults";
import { createHttpApi, type Credentials } from "@/lib/api/http-api";
import { host } from "@/lib/device/host";
import { isConnected } from "@/lib/device/network";
import { passwordKeeper } from "@/lib/device/password-keeper";
import type { AccountStore } from "@/lib/storage/account-store";
import {
  type Account,
  ACCOUNTS,
  LAST_ACCOUNT,
} from "@/lib/storage/device-store";
import type { Setup } from "@/lib/storage/metadata-store";
import { currentDevice } from "@/lib/stores/session";
import { describeError, Refusal } from "@/lib/sync/describe-error";
import { refreshSetup } from "@/lib/sync/refresh-setup";

import { checkOffline, findAccount } from "./offline-sign-in";
import { checkOnline } from "./online-sign-in";
import { beginSession, openStoreOf } from "./session";
import { downloadOnly } from "./sync";
import { dismissTrouble, inBackground, reportTrouble } from "./trouble";

export interface SignInForm {
  server: string;
  username: string;
  password: string;
}

export type SignInErrors = Partial<Record<keyof SignInForm | "form", string>>;

type Progress = (done: number, total: number) => void;

interface Admitted {
  account: Account;
  store: AccountStore;
  setup: Setup;
  online: boolean;
}

/** The form as it opens: the last server, but never the last user's name or password. */
export function blankSignInForm(): SignInForm {
  const { records } = currentDevice();
  const last = records.get(ACCOUNTS)[records.get(LAST_ACCOUNT)?.id ?? ""];
  return {
    server: last?.baseUrl ?? host.suggestedServer,
    username: "",
    password: "",
  };
}

async function admitOnline(
  credentials: Credentials,
  onProgress: Progress,
): Promise<Admitted> {
  const { account, profile } = await checkOnline(credentials);
  const store = await openStoreOf(account.id);
  const setup = await refreshSetup(
    createHttpApi(credentials),
    store,
    profile,
    onProgress,
  );
  return { account, store, setup, online: true };
}

/** `obstacle` is why the server could not be asked, if the phone does have a network. */
async function admitOffline(
  { baseUrl, username, password }: Credentials,
  obstacle?: string,
): Promise<Admitted> {
  const account = findAccount(baseUrl, username);
  if (account) {
    await checkOffline(account, password);
    const store = await openStoreOf(account.id);
    const setup = await store.metadata.load();
    if (setup) return { account, store, setup, online: false };
  }
  throw new Refusal(obstacle ?? wording.signIn.needsConnection);
}

async function admit(
  credentials: Credentials,
  onProgress: Progress,
): Promise<Admitted> {
  if (!(await isConnected())) return admitOffline(credentials);
  return admitOnline(credentials, onProgress).catch((error: unknown) => {
    // A signal with no data, or a Wi-Fi login page, is as good as offline.
    if (error instanceof Interruption)
      return admitOffline(credentials, wording.signIn.noAnswer);
    if (!(error instanceof BadReply)) throw error;
    return admitOffline(
      credentials,
      error.status === 404 ? wording.signIn.notAServer : describeError(error),
    );
  });
}

/** Returns what is wrong, by field; an empty result means that the user is in. */
export async function signIn(
  form: SignInForm,
  onProgress: Progress,
): Promise<SignInErrors> {
  const address = readServerAddress(form.server, host.allowsPrivateHttp);
  const typedName = form.username.trim();
  if (address.problem || !typedName || !form.password) {
    return {
      server: address.problem && wording.signIn.address[address.problem],
      username: typedName ? undefined : wording.signIn.usernameMissing,
      password: form.password ? undefined : wording.signIn.passwordMissing,
    };
  }
  try {
    const credentials = {
      baseUrl: address.url,
      username: typedName,
      password: form.password,
    };
    const { account, store, setup, online } = await admit(
      credentials,
      onProgress,
    );
    dismissTrouble();
    // A full disk must not keep the user from their data. They then sign in again after a restart.
    await Promise.all([
      passwordKeeper.set(account.id, form.password),
      currentDevice().records.set(LAST_ACCOUNT, {
        id: account.id,
        signedIn: true,
      }),
    ]).catch(reportTrouble);
    await beginSession(account, store, setup);
    if (online) inBackground(downloadOnly());
    return {};
  } catch (error) {
    return { form: describeError(error) };
  }
}
