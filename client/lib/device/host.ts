/** What differs between running on a phone and in a browser page. */
export const host = {
  /** The server to suggest at a first sign-in. */
  suggestedServer: "",
  allowsPrivateHttp: __DEV__,
  canHash: true,
  /** Resolves once this is the only running copy of the app. A phone runs only one. */
  claimStorage: async (_onWait: () => void): Promise<void> => undefined,
  /** Prepares for starting with no network, which an installed app does anyway. */
  keepOffline: async (): Promise<void> => undefined,
};
