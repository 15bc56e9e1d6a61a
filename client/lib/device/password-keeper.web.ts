const passwords = new Map<string, string>();

/** A browser has no secure store, so the password lasts until the page is closed. */
export const passwordKeeper = {
  get: async (account: string): Promise<string | null> =>
    passwords.get(account) ?? null,
  async set(account: string, password: string): Promise<void> {
    passwords.set(account, password);
  },
  async erase(account: string): Promise<void> {
    passwords.delete(account);
  },
};
