import pLimit from "p-limit";

import { type KeyValueStore, type Mirror, StorageFault } from "./ports";

/** Android stores a larger entry, and then cannot read it. */
const MAX_BYTES = 1_500_000;

/** iOS keeps shorter values in one shared file, and can lose a value that shrinks into it. */
const MIN_LENGTH = 1025;

/** AsyncStorage's `multiGet` takes time in the square of its keys. */
export const READ_BATCH = 100;

export function fitsOneEntry(text: string): boolean {
  return (
    text.length * 3 <= MAX_BYTES ||
    new TextEncoder().encode(text).length <= MAX_BYTES
  );
}

export function serialise(key: string, value: unknown): string {
  const text = JSON.stringify(value);
  if (!fitsOneEntry(text)) throw new StorageFault("tooLarge", key);
  return text.padEnd(MIN_LENGTH);
}

/** The device's stores behind one queue. No job on it may wait for the network, or for another. */
export class Disk {
  readonly inTurn = pLimit(1);
  private unsure = false;

  constructor(
    private readonly store: KeyValueStore,
    readonly mirror: Mirror | null,
  ) {}

  async keys(prefix: string): Promise<string[]> {
    return (await this.store.keys()).filter((key) => key.startsWith(prefix));
  }

  async get(keys: string[]): Promise<(string | null)[]> {
    return keys.length > 0 ? this.store.get(keys) : [];
  }

  set(key: string, text: string): Promise<void> {
    return this.change(() => this.store.set(key, text));
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.change(() => this.store.remove(keys));
  }

  private async change(write: () => Promise<void>): Promise<void> {
    // After a failed write, iOS can show data that is not on disk until a write succeeds.
    if (this.unsure) await this.store.set("device/probe", "1");
    this.unsure = true;
    await write();
    this.unsure = false;
  }
}
