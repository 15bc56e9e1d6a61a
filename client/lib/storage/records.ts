import { type Disk, serialise } from "./disk";
import { Listeners } from "./listeners";
import { parseStored } from "./ports";

/** A small value under one key, such as a setting. */
export interface RecordKey<Value> {
  name: string;
  initial: Value;
}

export function defineRecord<Value>(
  name: string,
  initial: Value,
): RecordKey<Value> {
  return { name, initial };
}

/** The small records of an account, or of the device. All are read at start, so reads are instant. */
export class Records {
  private readonly values = new Map<string, unknown>();
  /** Names whose last write failed, and may or may not have landed. */
  private readonly doubtful = new Set<string>();
  private readonly listeners = new Listeners<string>();
  readonly subscribe = this.listeners.subscribe;

  private constructor(
    private readonly disk: Disk,
    private readonly prefix: string,
  ) {}

  static async open(
    disk: Disk,
    owner: string,
    keys: string[],
  ): Promise<Records> {
    const records = new Records(disk, `${owner}/r/`);
    const own = keys.filter((key) => key.startsWith(records.prefix));
    const texts = await disk.get(own);
    own.forEach((key, at) =>
      records.values.set(
        key.slice(records.prefix.length),
        parseStored(key, texts[at]),
      ),
    );
    return records;
  }

  get<Value>({ name, initial }: RecordKey<Value>): Value {
    return this.values.has(name) ? (this.values.get(name) as Value) : initial;
  }

  /** The new value shows only once it is stored. */
  update<Value>(
    record: RecordKey<Value>,
    change: (value: Value) => Value,
  ): Promise<void> {
    return this.disk.inTurn(async () => {
      const key = this.prefix + record.name;
      const before = this.get(record);
      const after = change(before);
      const text = serialise(key, after);
      if (text === serialise(key, before) && !this.doubtful.has(record.name))
        return;
      this.doubtful.add(record.name);
      await this.disk.set(key, text);
      this.doubtful.delete(record.name);
      this.values.set(record.name, after);
      this.listeners.notify(record.name);
    });
  }

  set<Value>(record: RecordKey<Value>, value: Value): Promise<void> {
    return this.update(record, () => value);
  }
}
