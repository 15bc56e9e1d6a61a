import { wording } from "@/constants/wording";
import { now } from "@/lib/device/clock";
import { matchesHash } from "@/lib/device/hashing";
import { type Account, ACCOUNTS } from "@/lib/storage/device-store";
import { currentDevice } from "@/lib/stores/session";
import { Refusal } from "@/lib/sync/describe-error";

const FREE_MISSES = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 900_000;

export function saveAccount(account: Account): Promise<void> {
  return currentDevice().records.update(ACCOUNTS, (accounts) => ({
    ...accounts,
    [account.id]: account,
  }));
}

/** Phones capitalise the first letter, so case matters only if it tells two users apart. */
export function findAccount(
  baseUrl: string,
  username: string,
): Account | undefined {
  const alike = Object.values(currentDevice().records.get(ACCOUNTS))
    .filter(
      (each) =>
        each.baseUrl === baseUrl &&
        each.username.toLowerCase() === username.toLowerCase(),
    )
    .sort(
      (a, b) => Date.parse(b.lastOnlineLogin) - Date.parse(a.lastOnlineLogin),
    );
  return alike.find((each) => each.username === username) ?? alike[0];
}

/** Checks a password against the stored hash. Wrong guesses slow down; nothing is ever wiped. */
export async function checkOffline(
  account: Account,
  password: string,
): Promise<void> {
  const { count = 0, at = 0 } = account.misses ?? {};
  const wait =
    count < FREE_MISSES
      ? 0
      : Math.min(FIRST_WAIT_MS * 2 ** (count - FREE_MISSES), LONGEST_WAIT_MS);
  const left = wait - Math.abs(now() - at);
  if (left > 0) throw new Refusal(wording.signIn.wait(Math.ceil(left / 1000)));

  const matches = await matchesHash(password, account.password);
  await saveAccount({
    ...account,
    misses: matches ? undefined : { count: count + 1, at: now() },
  });
  if (!matches) throw new Refusal(wording.signIn.incorrect);
}
