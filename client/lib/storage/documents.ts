import { chunk } from "@shared/rules/collections";

import { type Disk, READ_BATCH, serialise } from "./disk";
import { Listeners } from "./listeners";
import { parseStored, StorageFault, unlessDamaged } from "./ports";

export interface Counted {
  edits: number;
}

export interface DocumentKind<Doc> {
  /** One letter, in the keys. */
  tag: string;
  empty: Doc;
  /** Does it hold nothing that exists only on this phone? */
  isSettled(document: Doc): boolean;
}

const RECENT_DOCUMENTS = 64;

/**
 * One account's documents of one kind, each named `<group>/<member>`.
 *
 * There is no outbox. A document with nothing unsent has a seal beside it, so start-up reads the
 * unsealed ones to find the queue. A seal, and every summary of the group, is deleted before its
 * document is written: a kill at any point leaves work to redo, never a wrong answer.
 */
export class Documents<Doc extends Counted> {
  /** Documents with unsent work or drafts. A new map after each change. */
  unsettled: ReadonlyMap<string, Doc> = new Map();
  /** Documents found to be unreadable. They are reported, and never overwritten. */
  readonly damaged: string[] = [];
  /** Keys of stored summaries, by group; `Summaries` adds to it. */
  readonly summaryKeys = new Map<string, Set<string>>();
  /** What these held before a write that failed, and that may or may not have landed. */
  readonly doubtful = new Map<string, Doc>();

  private readonly groups = new Map<string, Set<string>>();
  private readonly sealed = new Set<string>();
  private readonly mirrored = new Set<string>();
  private readonly recent = new Map<string, Doc>();
  private readonly listeners = new Listeners<string>();
  readonly subscribe = this.listeners.subscribe;

  private constructor(
    readonly disk: Disk,
    private readonly account: string,
    private readonly kind: DocumentKind<Doc>,
  ) {}

  static async open<Doc extends Counted>(
    disk: Disk,
    account: string,
    kind: DocumentKind<Doc>,
    keys: string[],
  ): Promise<Documents<Doc>> {
    const documents = new Documents(disk, account, kind);
    await documents.recover(keys, (await disk.mirror?.keys()) ?? []);
    return documents;
  }

  keyOf(role: "d" | "ok" | "sum", name: string): string {
    return `${this.account}/${role}/${this.kind.tag}/${name}`;
  }

  groupNames(): string[] {
    return [...this.groups.keys()];
  }

  members(group: string): string[] {
    return [...(this.groups.get(group) ?? [])];
  }

  has(name: string): boolean {
    const [group = "", member = ""] = name.split("/");
    return this.groups.get(group)?.has(member) ?? false;
  }

  /** The document, if it is in memory or was never written. */
  peek(name: string): Doc | undefined {
    const held =
      this.unsettled.get(name) ??
      this.doubtful.get(name) ??
      this.recent.get(name);
    return held ?? (this.has(name) ? undefined : this.kind.empty);
  }

  async read(name: string): Promise<Doc> {
    return this.peek(name) ?? this.disk.inTurn(() => this.load(name));
  }

  /** Visits many documents without keeping them in memory. Saves go ahead between batches. */
  async scan(
    names: string[],
    visit: (document: Doc, name: string) => void,
  ): Promise<void> {
    for (const batch of chunk(names, READ_BATCH)) {
      await this.disk.inTurn(async () => {
        const unread = batch.filter((name) => !this.peek(name));
        const texts = await this.disk.get(
          unread.map((name) => this.keyOf("d", name)),
        );
        for (const name of batch) {
          visit(
            this.peek(name) ?? this.parse(name, texts[unread.indexOf(name)]),
            name,
          );
        }
      });
    }
  }

  /** Read, change and write as one step. Resolves, and tells listeners, only once it is stored. */
  update(name: string, change: (document: Doc) => Doc): Promise<Doc> {
    return this.disk.inTurn(async () => {
      const before = await this.load(name);
      const after = change(before);
      if (after === before && !this.doubtful.has(name)) return before;
      const text = serialise(name, after);
      this.doubtful.set(name, before);
      await this.write(name, text, !this.kind.isSettled(after));
      this.doubtful.delete(name);
      this.adopt(name, after);
      this.listeners.notify(name);
      if (this.kind.isSettled(after)) await this.seal(name);
      return after;
    });
  }

  private async write(
    name: string,
    text: string,
    unsent: boolean,
  ): Promise<void> {
    const [group = ""] = name.split("/");
    const summaries = this.summaryKeys.get(group) ?? [];
    await this.disk.remove([
      ...summaries,
      ...(this.sealed.has(name) ? [this.keyOf("ok", name)] : []),
    ]);
    this.summaryKeys.delete(group);
    this.sealed.delete(name);
    // The mirror goes first, so that a copy is never older than its document.
    if (this.disk.mirror && (unsent || this.mirrored.has(name))) {
      this.mirrored.add(name);
      await this.disk.mirror.set(this.keyOf("d", name), text);
    }
    await this.disk.set(this.keyOf("d", name), text);
  }

  private async seal(name: string): Promise<void> {
    if (this.mirrored.has(name))
      await this.disk.mirror?.remove(this.keyOf("d", name));
    this.mirrored.delete(name);
    this.sealed.add(name);
    await this.disk.set(this.keyOf("ok", name), "1");
  }

  private async load(name: string): Promise<Doc> {
    const held = this.peek(name);
    if (held) return held;
    const [text] = await this.disk.get([this.keyOf("d", name)]);
    const document = await unlessDamaged(() => this.parse(name, text));
    if (!document) {
      if (!this.damaged.includes(name)) this.damaged.push(name);
      throw new StorageFault("damaged", name);
    }
    this.adopt(name, document);
    return document;
  }

  private parse(name: string, text: string | null | undefined): Doc {
    const document = parseStored<Doc | null>(name, text);
    if (typeof document?.edits !== "number")
      throw new StorageFault("damaged", name);
    return document;
  }

  private register(name: string): void {
    const [group = "", member = ""] = name.split("/");
    this.groups.set(
      group,
      (this.groups.get(group) ?? new Set<string>()).add(member),
    );
  }

  private adopt(name: string, document: Doc): void {
    this.register(name);
    const settled = this.kind.isSettled(document);
    if (!settled || this.unsettled.has(name)) {
      const unsettled = new Map(this.unsettled).set(name, document);
      if (settled) unsettled.delete(name);
      this.unsettled = unsettled;
    }
    this.recent.delete(name);
    this.recent.set(name, document);
    const [oldest = ""] = this.recent.keys();
    if (this.recent.size > RECENT_DOCUMENTS) this.recent.delete(oldest);
  }

  private async recover(keys: string[], mirrorKeys: string[]): Promise<void> {
    const namesIn = (list: string[], role: "d" | "ok" | "sum"): string[] => {
      const prefix = this.keyOf(role, "");
      return list
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length));
    };
    for (const name of namesIn(keys, "ok")) this.sealed.add(name);
    for (const name of namesIn(mirrorKeys, "d")) this.mirrored.add(name);
    for (const name of namesIn(keys, "sum")) {
      const [group = ""] = name.split("/");
      this.summaryKeys.set(
        group,
        (this.summaryKeys.get(group) ?? new Set<string>()).add(
          this.keyOf("sum", name),
        ),
      );
    }
    const names = [...new Set([...namesIn(keys, "d"), ...this.mirrored])];
    for (const name of names) this.register(name);

    const unsealed = names.filter(
      (name) => !this.sealed.has(name) || this.mirrored.has(name),
    );
    for (const batch of chunk(unsealed, READ_BATCH)) {
      const texts = await this.disk.get(
        batch.map((name) => this.keyOf("d", name)),
      );
      for (const [at, name] of batch.entries())
        await this.recoverOne(name, texts[at]);
    }
  }

  /** Only reads, so that the app still opens on a full disk. */
  private async recoverOne(
    name: string,
    text: string | null | undefined,
  ): Promise<void> {
    const stored = await unlessDamaged(() => this.parse(name, text));
    const copy =
      !stored && this.mirrored.has(name)
        ? await unlessDamaged(async () =>
            this.parse(
              name,
              await this.disk.mirror?.get(this.keyOf("d", name)),
            ),
          )
        : undefined;
    const document = stored ?? copy;
    if (copy) this.doubtful.set(name, copy);
    if (document) this.adopt(name, document);
    else this.damaged.push(name);
  }
}
