import { CryptoDigestAlgorithm, digest, getRandomValues } from "expo-crypto";

import type { PasswordHash } from "@/lib/storage/device-store";

/** The work of about 260,000 PBKDF2 rounds, in one native call. JavaScript is too slow on Hermes. */
const HASHED_BYTES = 32 * 1024 * 1024;

const toHex = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");

const fromHex = (hex: string): number[] =>
  (hex.match(/../g) ?? []).map((pair) => parseInt(pair, 16));

async function sha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  return toHex(
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
  );
}

/** OpenPGP's iterated and salted string-to-key (RFC 9580, 3.7.1.3), with a 16-byte salt. */
function stretch(
  password: string,
  salt: string,
  size: number,
): Promise<string> {
  const seed = [...fromHex(salt), ...new TextEncoder().encode(password)];
  const bytes = new Uint8Array(Math.max(size, seed.length));
  bytes.set(seed);
  for (let filled = seed.length; filled < size; filled *= 2)
    bytes.copyWithin(filled, 0, filled);
  return sha256(bytes);
}

export async function hashPassword(password: string): Promise<PasswordHash> {
  const salt = toHex(getRandomValues(new Uint8Array(16)));
  return {
    scheme: "s2k-sha256",
    size: HASHED_BYTES,
    salt,
    hash: await stretch(password, salt, HASHED_BYTES),
  };
}

export async function matchesHash(
  password: string,
  { salt, size, hash }: PasswordHash,
): Promise<boolean> {
  return (await stretch(password, salt, size)) === hash;
}

/** The same on every install, so that unsent work is found again after Android wipes the database. */
export async function accountIdOf(
  baseUrl: string,
  userId: string,
): Promise<string> {
  return (await sha256(new TextEncoder().encode(`${baseUrl} ${userId}`))).slice(
    0,
    16,
  );
}
