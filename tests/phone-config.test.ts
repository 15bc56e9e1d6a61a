import { execFileSync } from "node:child_process";

/** What the config plugins would write into the native projects. */
const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }),
);
const {
  manifest: { manifest },
  gradleProperties,
} = config._internal.modResults.android;

test("Android's storage cap is raised", () => {
  expect(gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "1024",
  });
});

test("health data is not backed up", () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("no permission needs the user's consent", () => {
  const asked = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]);
  expect(asked.sort()).toEqual([
    "android.permission.INTERNET",
    "android.permission.VIBRATE",
  ]);
});
