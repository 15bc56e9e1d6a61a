import { createStore, delMany, getMany, keys, set } from "idb-keyval";

import type { KeyValueStore } from "./ports";

// AsyncStorage uses localStorage in a browser, which is full at 5 MB.
const database = createStore("health-data-collection", "records");

export const keyValueStore: KeyValueStore = {
  keys: () => keys<string>(database),
  get: async (wanted) =>
    (await getMany<string | undefined>(wanted, database)).map(
      (value) => value ?? null,
    ),
  set: (key, value) => set(key, value, database),
  remove: (unwanted) => delMany(unwanted, database),
};
