import { Directory, File, Paths } from "expo-file-system";

import type { Mirror } from "./ports";

const ENDING = ".json";

function folder(): Directory {
  const directory = new Directory(Paths.document, "unsent");
  directory.create({ idempotent: true });
  return directory;
}

/** Keys hold letters, digits and slashes only. */
const fileOf = (key: string, ending: string): File =>
  new File(folder(), key.replaceAll("/", "_") + ending);

export const mirror: Mirror | null = {
  keys: async () =>
    folder()
      .list()
      .filter(({ name }) => name.endsWith(ENDING))
      .map(({ name }) => name.slice(0, -ENDING.length).replaceAll("_", "/")),
  get: (key) => fileOf(key, ENDING).text(),
  async set(key, value) {
    const temporary = fileOf(key, ".part");
    temporary.create({ overwrite: true });
    temporary.write(value);
    await temporary.move(fileOf(key, ENDING), { overwrite: true });
  },
  async remove(key) {
    const file = fileOf(key, ENDING);
    if (file.exists) file.delete();
  },
};
