import type { Mirror } from "./ports";

/** A browser clears all of a site's stores together, so a second copy would protect nothing. */
export const mirror: Mirror | null = null;
