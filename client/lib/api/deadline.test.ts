import { withDeadline } from "./deadline";

const neverSettles = () => new Promise(() => undefined);

afterEach(() => jest.useRealTimers());

test("a request that ignores its abort signal still ends after 30 seconds", async () => {
  jest.useFakeTimers();
  const request = withDeadline(neverSettles);
  jest.advanceTimersByTime(30_000);
  await expect(request).rejects.toMatchObject({ reason: "timeout" });
});

test("stopping the run ends it at once", async () => {
  const run = new AbortController();
  const request = withDeadline(neverSettles, run.signal);
  run.abort();
  await expect(request).rejects.toMatchObject({ reason: "cancelled" });
});
