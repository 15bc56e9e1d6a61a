import { readServerAddress } from "./server-address";

test.each([
  ["hmis.example.org", "https://hmis.example.org"],
  [" HTTPS://HMIS.Example.org:443/ ", "https://hmis.example.org"],
  ["example.org:8443/dhis/", "https://example.org:8443/dhis"],
  ["example.org/dhis/api/me?fields=id", "https://example.org/dhis"],
  ["example.org/dhis-web-dashboard/index.html#/", "https://example.org"],
  ["<https://example.org/login/>", "https://example.org"],
  ["http://localhost:8080", "http://localhost:8080"],
  ["http://[::1]:8080", "http://[::1]:8080"],
])("%j is the server %s", (text, url) => {
  expect(readServerAddress(text, false)).toEqual({ url });
});

test.each([
  ["", "notAnAddress"],
  ["https://", "notAnAddress"],
  ["ftp://example.org", "notAnAddress"],
  ["two words", "notAnAddress"],
  ["example.org:70000", "notAnAddress"],
  ["https://ama:secret@example.org", "hasPassword"],
  ["http://example.org", "needsHttps"],
  ["http://127.0.0.1.example.org", "needsHttps"],
  ["http://172.32.0.1", "needsHttps"],
])("%j is refused as %s", (text, problem) => {
  expect(readServerAddress(text, true)).toEqual({ problem });
});

test("plain HTTP to a private network needs the development switch", () => {
  const url = "http://192.168.1.20:8080";
  expect(readServerAddress(url, true)).toEqual({ url });
  expect(readServerAddress(url, false)).toEqual({ problem: "needsHttps" });
});
