import type { AccountStore } from "@/lib/storage/account-store";
import { IDLE_SYNC, useSyncState } from "@/lib/stores/sync-state";

import { startAutoSync } from "./auto-sync";
import { requestSync } from "./sync";

jest.mock("./sync", () => ({ requestSync: jest.fn(async () => undefined) }));

let stop: () => void;
const start = (enabled: boolean): void => {
  const records = {
    get: () => ({ enabled, minutes: 5 }),
    subscribe: () => () => undefined,
  };
  stop = startAutoSync({ records } as unknown as AccountStore);
};
const runsAfter = (minutes: number): number => {
  jest.advanceTimersByTime(minutes * 60_000);
  return jest.mocked(requestSync).mock.calls.length;
};
const reconnect = (): void => {
  useSyncState.setState({ online: false });
  useSyncState.setState({ online: true });
};
const endRun = (problem: string | null): void => {
  useSyncState.setState({ progress: { stage: "connect", done: 0, total: 1 } });
  useSyncState.setState({ progress: null, problem });
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(requestSync).mockClear();
  useSyncState.setState({ ...IDLE_SYNC, online: true });
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

test("does nothing while it is off", () => {
  start(false);
  reconnect();
  expect(runsAfter(60)).toBe(0);
});

test("runs at the interval and on reconnecting", () => {
  start(true);
  expect([runsAfter(4), runsAfter(1), runsAfter(5)]).toEqual([0, 1, 2]);
  reconnect();
  expect(runsAfter(1)).toBe(3);
});

test("waits longer after a failure, until a run gets through", () => {
  start(true);
  runsAfter(5);
  endRun("No answer");
  expect([runsAfter(9), runsAfter(1)]).toEqual([1, 2]);
  endRun(null);
  expect(runsAfter(5)).toBe(3);
});

test("stops at a refused password", () => {
  start(true);
  useSyncState.setState({ password: "refused" });
  reconnect();
  expect(runsAfter(60)).toBe(0);
});
