import type { KeyValueStore, Mirror } from "@/lib/storage/ports";

export interface WriteFault {
  /** `full` fails every write from then on; `wipe` deletes the database under the running app. */
  kind: "kill" | "error" | "full" | "wipe";
  /** How many writes succeed first. */
  after: number;
  /** Does the write reach the disk before the fault? */
  lands?: boolean;
}

/** A phone's database and mirror files, which outlive any run of the app. */
export class Hardware {
  fault: WriteFault | null = null;
  killed = false;
  wipes = 0;
  reads: string[] = [];

  constructor(
    readonly database = new Map<string, string>(),
    readonly files = new Map<string, string>(),
  ) {}

  copy() {
    return new Hardware(new Map(this.database), new Map(this.files));
  }

  wipe() {
    this.database.clear();
    this.wipes += 1;
  }

  readonly store: KeyValueStore = {
    keys: async () => [...this.database.keys()],
    get: async (keys) => {
      this.reads.push(...keys);
      return keys.map((key) => this.database.get(key) ?? null);
    },
    set: async (key, value) => this.write(() => this.database.set(key, value)),
    // A batch is not atomic on iOS.
    remove: async (keys) =>
      keys.forEach((key) => this.write(() => this.database.delete(key))),
  };

  readonly mirror: Mirror = {
    keys: async () => [...this.files.keys()],
    get: async (key) => this.files.get(key),
    set: async (key, value) => this.write(() => this.files.set(key, value)),
    remove: async (key) => this.write(() => this.files.delete(key)),
  };

  private write(land: () => unknown) {
    if (this.killed) throw new DiskError("killed");
    const { fault } = this;
    if (!fault || fault.after-- > 0) return void land();
    if (fault.kind === "full") throw new DiskError("database or disk is full");
    this.fault = null;
    if (fault.kind === "wipe") {
      this.wipe();
      return void land();
    }
    if (fault.lands) land();
    this.killed = fault.kind === "kill";
    throw new DiskError(fault.kind);
  }
}

export class DiskError extends Error {}
