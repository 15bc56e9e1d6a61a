export type AddressProblem = "notAnAddress" | "needsHttps" | "hasPassword";

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const PRIVATE =
  /^(10\.\d{1,3}|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d{1,3}\.\d{1,3}$/;
const ADDRESS =
  /^(?:(https?):\/\/)?([^\s/?#:@\\[\]]+|\[[\da-f:]+\])(?::(\d{1,5}))?(\/[^\s?#\\]*)?(?:[?#].*)?$/i;

/** The part of a pasted link that belongs to a page of DHIS2, and not to its address. */
const PAGE = /\/(api|apps|login|dhis-web-[^/]*|[^/]*\.(html|action))(\/.*)?$/i;

/**
 * One spelling for each server, however it was typed or pasted, so that it is always one account.
 * Plain HTTP would show the password to the network, so it is for loopback only, and for a private
 * network when `allowPrivateHttp` is set.
 */
export function readServerAddress(
  text: string,
  allowPrivateHttp: boolean,
): { url: string; problem?: never } | { problem: AddressProblem } {
  const typed = text
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, "")
    .trim()
    .replace(/^["'<]+|["'>.,]+$/g, "");
  if (/^([a-z]+:\/\/)?[^/?#]*@/i.test(typed)) return { problem: "hasPassword" };
  const parts = ADDRESS.exec(typed);
  const host = parts?.[2]?.toLowerCase().replace(/\.$/, "");
  if (!parts || !host || /^https?$/.test(host) || Number(parts[3]) > 65535) {
    return { problem: "notAnAddress" };
  }
  const scheme = parts[1]?.toLowerCase() ?? "https";
  if (
    scheme === "http" &&
    !LOOPBACK.test(host) &&
    !(allowPrivateHttp && PRIVATE.test(host))
  ) {
    return { problem: "needsHttps" };
  }
  const port = Number(parts[3] ?? 0);
  const shownPort =
    port === 0 || port === (scheme === "http" ? 80 : 443) ? "" : `:${port}`;
  const path = (parts[4] ?? "")
    .replace(/\/+/g, "/")
    .replace(PAGE, "")
    .replace(/\/$/, "");
  return { url: `${scheme}://${host}${shownPort}${path}` };
}
