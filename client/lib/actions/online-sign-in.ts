import type { Profile } from "@shared/models/metadata";

import { wording } from "@/constants/wording";
import { Interruption } from "@/lib/api/faults";
import { createHttpApi, type Credentials } from "@/lib/api/http-api";
import { fetchProfile } from "@/lib/api/metadata-api";
import { now } from "@/lib/device/clock";
import { accountIdOf, hashPassword } from "@/lib/device/hashing";
import type { Account } from "@/lib/storage/device-store";
import { Refusal } from "@/lib/sync/describe-error";

import { saveAccount } from "./offline-sign-in";

/** Checks the credentials with the server, and renews the hash that offline sign-in uses. */
export async function checkOnline(
  credentials: Credentials,
): Promise<{ account: Account; profile: Profile }> {
  const profile = await fetchProfile(createHttpApi(credentials)).catch(
    (error: unknown) => {
      if (!(error instanceof Interruption && error.reason === "unauthorized"))
        throw error;
      const explained = error.detail && error.detail !== "Unauthorized";
      throw new Refusal(explained ? error.detail : wording.signIn.incorrect);
    },
  );
  const account: Account = {
    id: await accountIdOf(credentials.baseUrl, profile.id),
    baseUrl: credentials.baseUrl,
    userId: profile.id,
    username: profile.username,
    password: await hashPassword(credentials.password),
    lastOnlineLogin: new Date(now()).toISOString(),
  };
  await saveAccount(account);
  return { account, profile };
}
