import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { safeFileName } from "./share-name";

/** iOS reports a print dialog that the user closed as an error. */
const CANCELLED = /did not complete/i;

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    if (!CANCELLED.test(String(error))) throw error;
  }
}

export async function sharePdf(name: string, html: string): Promise<void> {
  const printed = new File((await printToFileAsync({ html })).uri);
  const named = new File(Paths.cache, safeFileName(`${name}.pdf`));
  if (named.exists) named.delete();
  await printed.move(named);
  await shareAsync(named.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
    dialogTitle: name,
  });
}
