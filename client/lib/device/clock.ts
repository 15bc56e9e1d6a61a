/** The phone's clock, in milliseconds. It may be wrong, so it never orders edits. */
export function now(): number {
  return Date.now();
}
