import type { Profile } from "@shared/models/metadata";
import { instantOf } from "@shared/rules/server-time";

import { fetchMetadata, fetchSystem } from "@/lib/api/metadata-api";
import type { ServerApi } from "@/lib/api/server-api";
import { now } from "@/lib/device/clock";
import { CLOCKS } from "@/lib/storage/account-records";
import type { AccountStore } from "@/lib/storage/account-store";
import type { Setup } from "@/lib/storage/metadata-store";

/** Downloads the user's metadata and switches to it all at once. On an error the old one stands. */
export async function refreshSetup(
  api: ServerApi,
  store: AccountStore,
  profile: Profile,
  onProgress: (done: number, total: number) => void,
): Promise<Setup> {
  const system = await fetchSystem(api);
  const timeZone = system.serverTimeZoneId;
  await store.records.set(CLOCKS, {
    server: instantOf(system.serverDate, timeZone),
    phone: now(),
  });
  const metadata = await fetchMetadata(api, profile, onProgress);
  const setup = { profile, serverVersion: system.version, timeZone, metadata };
  await store.metadata.save(setup);
  return setup;
}
