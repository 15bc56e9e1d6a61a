/** Stand-ins for the native modules, so that the app's own phone code runs unchanged under Jest. */

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock(
  "@react-native-community/netinfo",
  () => require("./native-state").netInfo,
);
jest.mock("expo-secure-store", () => require("./native-state").secureStore);
jest.mock("expo-file-system", () => require("./native-state").fileSystem);
jest.mock("@/lib/device/clock", () => ({
  now: () => require("./native-state").device.now(),
}));
jest.mock("react-native-webview", () => ({
  WebView: require("react-native").View,
}));
jest.mock("expo-font", () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// Expo's own mock digests everything to "", so any password would match.
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    digest: async (_algorithm, bytes) =>
      crypto.createHash("sha256").update(bytes).digest(),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    randomUUID: () => crypto.randomUUID(),
  };
});

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 740 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 740 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 48 }),
}));

// The presets put in a `fetch` that needs the native module. Requests go over real HTTP instead.
const outside = process.getBuiltinModule("vm").runInThisContext("globalThis");
for (const name of [
  "fetch",
  "Request",
  "Response",
  "Headers",
  "AbortController",
  "AbortSignal",
  "ReadableStream",
]) {
  Object.defineProperty(globalThis, name, {
    value: outside[name],
    configurable: true,
    writable: true,
  });
}

// Storage and sync update the screens whenever they finish, as they do on a phone.
const reportError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message)))
    reportError(message, ...rest);
};

require("@testing-library/react-native").configure({
  asyncUtilTimeout: 20_000,
});
