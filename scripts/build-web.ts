import { execSync } from "node:child_process";
import { generateSW } from "workbox-build";

const OUTPUT = "dist/web";

/** Exports the browser build, with a service worker so that it starts with no network. */
async function buildWeb(): Promise<void> {
  execSync(`npx expo export -p web --output-dir ${OUTPUT}`, {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  await generateSW({
    globDirectory: OUTPUT,
    globPatterns: ["**/*.{html,js,ttf,png,ico}"],
    // The defaults would leave out the bundle, and the fonts, which lie under `node_modules`.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    swDest: `${OUTPUT}/sw.js`,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/api\//],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
  });
}

void buildWeb();
