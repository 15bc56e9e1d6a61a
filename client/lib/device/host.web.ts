import type { host as phone } from "./host";

const LOCK = "health-data-collection";

const holdForever = (): Promise<never> => new Promise(() => undefined);

export const host: typeof phone = {
  suggestedServer: window.location.origin,
  allowsPrivateHttp: false,
  canHash: window.isSecureContext,

  /** Two tabs would overwrite each other's edits, so a second waits for the first to close. */
  claimStorage: (onWait) =>
    new Promise((claimed, failed) => {
      // A reload has to wait a moment for its own old page, which is not worth a message.
      const notice = setTimeout(onWait, 700);
      navigator.locks
        .request(LOCK, () => {
          clearTimeout(notice);
          claimed();
          return holdForever();
        })
        .catch(failed);
    }),

  async keepOffline() {
    if (!__DEV__) await navigator.serviceWorker.register("/sw.js");
    await navigator.storage.persist();
  },
};
