import type { Metadata, Profile } from "@shared/models/metadata";
import { chunk } from "@shared/rules/collections";

import { type Disk, READ_BATCH } from "./disk";
import { parseStored } from "./ports";
import { defineRecord, type Records } from "./records";

/** All that the server says about the user and their forms. */
export interface Setup {
  profile: Profile;
  serverVersion: string;
  timeZone: string;
  metadata: Metadata;
}

const CURRENT = defineRecord<{ generation: number; parts: number } | null>(
  "metadata",
  null,
);

const PART_LENGTH = 256_000;

function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    // Half of a surrogate pair does not survive storage as UTF-8.
    if (/[\ud800-\udbff]/.test(text.charAt(end - 1))) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** Metadata is written in parts under a new generation, and one record switches over last. */
export class MetadataStore {
  constructor(
    private readonly disk: Disk,
    private readonly account: string,
    private readonly records: Records,
  ) {}

  /** Changes with every refresh, so it serves as the version of summaries that use metadata. */
  get generation(): number {
    return this.records.get(CURRENT)?.generation ?? 0;
  }

  async load(): Promise<Setup | null> {
    const current = this.records.get(CURRENT);
    if (!current) return null;
    const keys = Array.from({ length: current.parts }, (_, part) =>
      this.keyOf(current.generation, part),
    );
    let text = "";
    for (const batch of chunk(keys, READ_BATCH))
      text += (await this.disk.get(batch)).join("");
    return parseStored<Setup>("metadata", text);
  }

  async save(setup: Setup): Promise<void> {
    const { disk } = this;
    const stored = await disk.keys(`${this.account}/m/`);
    // A generation is never reused: the switch to it may have landed although it reported failure.
    const generation =
      Math.max(
        this.generation,
        ...stored.map((key) => Number(key.split("/")[2])),
      ) + 1;
    const parts = splitText(JSON.stringify(setup));
    for (const [part, text] of parts.entries()) {
      await disk.inTurn(() => disk.set(this.keyOf(generation, part), text));
    }
    await this.records.set(CURRENT, { generation, parts: parts.length });
    await disk.inTurn(() => disk.remove(stored));
  }

  private keyOf(generation: number, part: number): string {
    return `${this.account}/m/${generation}/${part}`;
  }
}
