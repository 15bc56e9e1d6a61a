import { Interruption, TIMEOUT_MS } from "./faults";

/**
 * Ends a request at the timeout, or when its run is stopped. Axios's own timeout is not enough on a
 * phone: React Native's abort signal drops the reason, and on Android the body of an aborted reply
 * is awaited for ever.
 */
export function withDeadline<Reply>(
  send: (signal: AbortSignal) => Promise<Reply>,
  stop?: AbortSignal,
): Promise<Reply> {
  if (stop?.aborted) return Promise.reject(new Interruption("cancelled"));
  return new Promise((resolve, reject) => {
    const request = new AbortController();
    const timer = setTimeout(() => end("timeout"), TIMEOUT_MS);
    const cancel = (): void => end("cancelled");
    function release(): void {
      clearTimeout(timer);
      stop?.removeEventListener("abort", cancel);
    }
    function end(reason: Interruption["reason"]): void {
      release();
      reject(new Interruption(reason));
      request.abort();
    }
    stop?.addEventListener("abort", cancel);
    // The library's error is dropped: it carries the request, and so the password.
    send(request.signal)
      .then(resolve, () => end("unreachable"))
      .finally(release);
  });
}
