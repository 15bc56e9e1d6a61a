import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { inspect } from "node:util";

import { createHttpApi } from "@/lib/api/http-api";

const LOGIN = { username: "ama", password: "pässwörd-密" };
const BASIC = Buffer.from("ama:pässwörd-密").toString("base64");
const ME = { method: "GET", path: "me" } as const;
const servers: Server[] = [];

async function listen(answer) {
  const heard = [];
  const server = createServer((request, response) => {
    heard.push(request);
    answer(response);
  }).listen(0, "127.0.0.1");
  servers.push(server);
  await once(server, "listening");
  const baseUrl = `http://127.0.0.1:${server.address().port}/dhis`;
  return { heard, baseUrl, api: createHttpApi({ ...LOGIN, baseUrl }) };
}

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

test("a request keeps the context path and sends the password as UTF-8", async () => {
  const { api, heard } = await listen((response) => response.end("{}"));
  await api.request({ ...ME, query: { ou: ["a", "b"], cp: "x;y" } });
  expect(heard[0].url).toBe("/dhis/api/me?ou=a&ou=b&cp=x%3By");
  expect(heard[0].headers.authorization).toBe(`Basic ${BASIC}`);
});

test.each([302, 307])("a %i redirect is not followed", async (status) => {
  const other = await listen((response) => response.end("{}"));
  const { api } = await listen((response) =>
    response.writeHead(status, { location: other.baseUrl }).end(),
  );
  const reply = await api.request({ ...ME, method: "POST", body: {} });
  expect([reply.status, other.heard]).toEqual([status, []]);
});

test("cookies are neither kept nor sent", async () => {
  // Node has no cookie jar, so the option that phones and browsers obey is checked too.
  const fetched = jest.spyOn(globalThis, "fetch");
  const { api, heard } = await listen((response) =>
    response.writeHead(200, { "set-cookie": "JSESSIONID=1" }).end("{}"),
  );
  await api.request(ME);
  await api.request(ME);
  expect(heard[1].headers.cookie).toBeUndefined();
  expect(fetched.mock.lastCall[1].credentials).toBe("omit");
  fetched.mockRestore();
});

test("a 401 ends the run with the server's words", async () => {
  const { api } = await listen((response) =>
    response.writeHead(401).end('{"message":"Account locked"}'),
  );
  await expect(api.request(ME)).rejects.toMatchObject({
    reason: "unauthorized",
    detail: "Account locked",
  });
});

test("a broken connection's error carries neither password nor value", async () => {
  const { api } = await listen((response) => response.destroy());
  const error = await api
    .request({ ...ME, method: "POST", body: { value: "987654" } })
    .catch((each) => each);
  expect(error.reason).toBe("unreachable");
  expect(inspect(error, { depth: null })).not.toMatch(
    new RegExp(`987654|pässwörd|${BASIC.slice(0, 12)}`),
  );
});

test("a silent server is a timeout", async () => {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
  });
  const { api } = await listen(() => jest.advanceTimersByTime(30_000));
  const error = await api.request(ME).catch((each) => each);
  jest.useRealTimers();
  expect(error.reason).toBe("timeout");
});

test("signing out cancels a request", async () => {
  const abort = new AbortController();
  const { baseUrl } = await listen(() => abort.abort());
  const api = createHttpApi({ ...LOGIN, baseUrl }, abort.signal);
  await expect(api.request(ME)).rejects.toMatchObject({ reason: "cancelled" });
});
