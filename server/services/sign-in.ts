import { createHmac, randomBytes } from "node:crypto";

import { type Caller, callerFor } from "./access";
import type { Backend } from "./backend";
import { verifyPassword } from "./passwords";
import { Refusal } from "./refusal";
import { loginOf } from "./users";

const MAX_FAILURES = 10;
const LOCK_MS = 15 * 60_000;

export interface Attempt {
  username: string;
  password: string;
  /** The client's network address. Failures lock a username for that address only. */
  address: string;
}

/** Every request carries the password, so one that has passed scrypt is remembered by its HMAC. */
export function createSignIn(
  backend: Backend,
): (attempt: Attempt) => Promise<Caller> {
  const secret = randomBytes(32);
  const checks = new Map<string, Promise<boolean>>();
  /** Oldest first. */
  const failures = new Map<string, { count: number; until: number }>();

  function forgetOldFailures(): void {
    for (const [source, { until }] of failures) {
      if (until > backend.now()) return;
      failures.delete(source);
    }
  }

  return async ({ username, password, address }) => {
    const registry = await backend.registry();
    const login = loginOf(username);
    const user = registry.users.get(login);
    // The hash is part of the source, so a new password lifts the lock.
    const source = JSON.stringify([address, login, user?.passwordHash]);
    forgetOldFailures();
    const count = failures.get(source)?.count ?? 0;
    if (count >= MAX_FAILURES) throw new Refusal(401, "Account locked");

    const fingerprint = createHmac("sha256", secret)
      .update(JSON.stringify([login, user?.passwordHash, password]))
      .digest("hex");
    let check = checks.get(fingerprint);
    const isFirstCheck = !check;
    if (!check) {
      // Counted before the answer is known, so that guesses sent together are limited too.
      failures.delete(source);
      failures.set(source, {
        count: count + 1,
        until: backend.now() + LOCK_MS,
      });
      check = verifyPassword(password, user?.passwordHash);
      checks.set(fingerprint, check);
    }
    if (!(await check) || !user) {
      checks.delete(fingerprint);
      throw new Refusal(401, "Unauthorized");
    }
    // Only this attempt is forgiven: the real user's requests must not reset a guesser's count.
    const counted = isFirstCheck && failures.get(source);
    if (counted) counted.count -= 1;
    if (user.disabled) throw new Refusal(401, "Account disabled");
    return callerFor(registry, user);
  };
}
