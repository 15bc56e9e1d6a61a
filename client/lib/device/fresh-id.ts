import { getRandomValues } from "expo-crypto";

const LETTERS = "abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** A DHIS2 id: a letter, then 10 letters or digits. */
export function freshId(): string {
  return Array.from(getRandomValues(new Uint8Array(11)), (byte, at) => {
    const alphabet = at === 0 ? LETTERS : `${LETTERS}0123456789`;
    return alphabet.charAt(byte % alphabet.length);
  }).join("");
}
