/** The device's key-value store. Only a write of one key is atomic on every platform. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  get(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** Copies of unsent work, kept outside the key-value store because Android may delete that. */
export interface Mirror {
  keys(): Promise<string[]>;
  get(key: string): Promise<string>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** A store that cannot be used as it is. It is never repaired by overwriting. */
export class StorageFault extends Error {
  constructor(
    readonly reason: "damaged" | "tooLarge" | "newerFormat",
    readonly key: string,
    options?: ErrorOptions,
  ) {
    super(`${reason}: ${key}`, options);
  }
}

/** The result of a read, or `undefined` if what it needed is damaged. Other errors are thrown. */
export async function unlessDamaged<Value>(
  read: () => Value | Promise<Value>,
): Promise<Value | undefined> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof StorageFault && error.reason === "damaged")
      return undefined;
    throw error;
  }
}

export function parseStored<Value>(
  key: string,
  text: string | null | undefined,
): Value {
  try {
    return JSON.parse(text ?? "") as Value;
  } catch (cause) {
    throw new StorageFault("damaged", key, { cause });
  }
}
