const MAX_LENGTH = 80;

/** Names come from the server, and may hold anything. Keeps the end, where the extension is. */
export function safeFileName(name: string): string {
  return name
    .replace(/[\s/\\:*?"<>|#%[\]{}^`]+/g, "-")
    .slice(-MAX_LENGTH)
    .replace(/^[.-]+/, "");
}
