import type { PaletteName } from "@/constants/palettes";

import { Disk } from "./disk";
import { type KeyValueStore, type Mirror, StorageFault } from "./ports";
import { defineRecord, Records } from "./records";

/** The layout of everything on the device. A release that changes it migrates from here. */
export const FORMAT_VERSION = 1;

export interface PasswordHash {
  scheme: "s2k-sha256";
  /** How many bytes of repeated salt and password were hashed. */
  size: number;
  salt: string;
  hash: string;
}

/** One user on one server. */
export interface Account {
  id: string;
  baseUrl: string;
  userId: string;
  username: string;
  password: PasswordHash;
  lastOnlineLogin: string;
  /** Wrong offline guesses in a row, and the time of the last. */
  misses?: { count: number; at: number };
}

export const ACCOUNTS = defineRecord<Record<string, Account>>("accounts", {});

/** The account last used, and whether it is still signed in. */
export const LAST_ACCOUNT = defineRecord<{
  id: string;
  signedIn: boolean;
} | null>("session", null);

export const PALETTE = defineRecord<PaletteName>("palette", "navy");

/** What belongs to the device, and not to one account. */
export interface DeviceStore {
  disk: Disk;
  records: Records;
}

export async function openDeviceStore(
  store: KeyValueStore,
  mirror: Mirror | null,
): Promise<DeviceStore> {
  const disk = new Disk(store, mirror);
  const key = "device/format";
  const [format] = await disk.get([key]);
  if (Number(format) > FORMAT_VERSION)
    throw new StorageFault("newerFormat", key);
  if (!format) await disk.set(key, String(FORMAT_VERSION));
  return {
    disk,
    records: await Records.open(disk, "device", await disk.keys("device/")),
  };
}
