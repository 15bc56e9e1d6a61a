import * as SecureStore from "expo-secure-store";

const keyOf = (account: string): string => `password.${account}`;

/** The password that sync needs, in the phone's secure store until sign-out. */
export const passwordKeeper = {
  get: (account: string): Promise<string | null> =>
    SecureStore.getItemAsync(keyOf(account)),
  set: (account: string, password: string): Promise<void> =>
    SecureStore.setItemAsync(keyOf(account), password, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  erase: (account: string): Promise<void> =>
    SecureStore.deleteItemAsync(keyOf(account)),
};
