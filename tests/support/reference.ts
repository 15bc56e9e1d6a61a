import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** Reference data lies beside the checkout, and is no part of the repository. */
const FOLDER = join(__dirname, "../../../shared");

export const describeWithReference = existsSync(FOLDER)
  ? describe
  : describe.skip;

/** The JSON at `path` below the folder. Call it inside a test: a skipped block's body still runs. */
export function readReference(path: string) {
  return JSON.parse(readFileSync(join(FOLDER, path), "utf8"));
}
