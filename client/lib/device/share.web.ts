import { safeFileName } from "./share-name";

const DOWNLOAD_GRACE_MS = 60_000;

/** A browser saves the file as a download. */
export async function shareText(
  name: string,
  mimeType: string,
  text: string,
): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}
