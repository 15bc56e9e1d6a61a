/** Lower case without accents, for matching and ordering text as people expect. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  return /[^ -~]/.test(lower)
    ? lower.normalize("NFD").replace(/[\u0300-\u036f]/g, "")
    : lower;
}

/** A test of folded text: does it hold every word of the query? */
export function matcher(query: string): (folded: string) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return (folded) => words.every((word) => folded.includes(word));
}

/** Ordered by name, with numbers in number order. `Intl.Collator` is too slow on Hermes. */
export function sortByName<Item extends { displayName: string }>(
  items: Iterable<Item>,
): Item[] {
  return Array.from(items, (item) => ({
    item,
    key: fold(item.displayName).replace(/\d+/g, (digits) =>
      digits.padStart(8, "0"),
    ),
  }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}

/** `12 345.6`. Groups are split by a space, which no locale reads as a decimal mark. */
export function formatNumber(number: number, decimals = 6): string {
  const [whole = "", fraction] = String(Number(number.toFixed(decimals))).split(
    ".",
  );
  const grouped =
    whole.replace("-", "").length > 4
      ? whole.replace(/\B(?=(\d{3})+$)/g, "\u00a0")
      : whole;
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** A short fingerprint (FNV-1a) for noticing that something changed. Not for secrets. */
export function fingerprint(text: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1)
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (hash >>> 0).toString(36);
}
