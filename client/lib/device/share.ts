import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { safeFileName } from "./share-name";

/** Writes `text` to a file in the cache and opens the system's share sheet for it. */
export async function shareText(
  name: string,
  mimeType: string,
  text: string,
): Promise<void> {
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
