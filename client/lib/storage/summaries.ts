import { fitsOneEntry } from "./disk";
import type { Counted, Documents } from "./documents";
import { parseStored, unlessDamaged } from "./ports";

/** Something small that is worked out from each document, such as its totals. */
export interface Summary<Doc, Digest> {
  name: string;
  /** Changes whenever `of` would give another result, as after a metadata refresh. */
  version: string;
  /** Must give plain JSON. `undefined` leaves the document out. */
  of(document: Doc, member: string, group: string): Digest | undefined;
}

interface Cached {
  version: string;
  digests: Record<string, unknown> | null;
  /** Members written since their digest was made. */
  stale: Set<string>;
  working: Promise<unknown>;
}

/**
 * Summaries of whole groups of documents, so that a district's month is one read and not hundreds.
 * They are a cache: deleting them all is the rebuild.
 */
export class Summaries<Doc extends Counted> {
  private readonly cache = new Map<string, Map<string, Cached>>();

  /** `onUnstored` hears of a summary that could not be cached; the result is right regardless. */
  constructor(
    private readonly documents: Documents<Doc>,
    private readonly onUnstored: (error: unknown) => void,
  ) {
    documents.subscribe((name) => {
      const [group = "", member = ""] = name.split("/");
      for (const cached of this.cache.get(group)?.values() ?? [])
        cached.stale.add(member);
    });
  }

  /** The group's digests by member. The same object comes back until a document changes. */
  read<Digest>(
    summary: Summary<Doc, Digest>,
    group: string,
  ): Promise<Record<string, Digest>> {
    const inGroup = this.cache.get(group) ?? new Map<string, Cached>();
    const known = inGroup.get(summary.name);
    const cached: Cached =
      known?.version === summary.version
        ? known
        : {
            version: summary.version,
            digests: null,
            stale: new Set(),
            working: Promise.resolve(),
          };
    this.cache.set(group, inGroup.set(summary.name, cached));
    const refresh = (): Promise<Record<string, unknown>> =>
      this.refresh(summary, group, cached);
    cached.working = cached.working.then(refresh, refresh);
    return cached.working as Promise<Record<string, Digest>>;
  }

  private async refresh(
    summary: Summary<Doc, unknown>,
    group: string,
    cached: Cached,
  ): Promise<Record<string, unknown>> {
    const { documents } = this;
    const key = documents.keyOf("sum", `${group}/${summary.name}`);
    const before =
      cached.digests ?? (await this.load(key, group, summary.version));
    const members = before ? [...cached.stale] : documents.members(group);
    if (members.length === 0) return (cached.digests = before ?? {});

    const digests = { ...before };
    cached.digests = null;
    await documents.scan(
      members.map((member) => `${group}/${member}`),
      (document, name) => {
        const member = name.slice(group.length + 1);
        cached.stale.delete(member);
        const digest = summary.of(document, member, group);
        if (digest === undefined) delete digests[member];
        else digests[member] = digest;
      },
    );
    cached.digests = digests;
    this.store(key, group, cached).catch(this.onUnstored);
    return digests;
  }

  private load(
    key: string,
    group: string,
    version: string,
  ): Promise<Record<string, unknown> | null> {
    const { disk, summaryKeys, doubtful } = this.documents;
    return disk.inTurn(async () => {
      if (doubtful.size > 0 || !summaryKeys.get(group)?.has(key)) return null;
      const [text] = await disk.get([key]);
      const stored = await unlessDamaged(() =>
        parseStored<Pick<Cached, "version" | "digests">>(key, text),
      );
      return stored?.version === version ? stored.digests : null;
    });
  }

  private store(key: string, group: string, cached: Cached): Promise<void> {
    const { disk, summaryKeys, doubtful } = this.documents;
    return disk.inTurn(async () => {
      // Only what is known to match the stored documents may outlive this run of the app.
      if (!cached.digests || cached.stale.size > 0 || doubtful.size > 0) return;
      const text = JSON.stringify({
        version: cached.version,
        digests: cached.digests,
      });
      if (!fitsOneEntry(text)) return;
      summaryKeys.set(
        group,
        (summaryKeys.get(group) ?? new Set<string>()).add(key),
      );
      await disk.set(key, text);
    });
  }
}
