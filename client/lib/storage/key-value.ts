import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "./ports";

export const keyValueStore: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async get(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
