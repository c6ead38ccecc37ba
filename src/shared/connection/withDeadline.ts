const REQUEST_TIMEOUT_MS = 30_000;

export class DeadlinePassed extends Error {}

/**
 * Runs a request until it ends, its time is up or `stop` aborts. It does not wait for `work` to
 * notice, because on Android a cancelled download may never settle.
 */
export function withDeadline<T>(
  work: (signal: AbortSignal) => Promise<T>,
  stop?: AbortSignal,
): Promise<T> {
  if (stop?.aborted) return Promise.reject(new Error('Stopped.'));
  const request = new AbortController();
  let giveUp: (reason: Error) => void;
  const givenUp = new Promise<never>((_, reject) => (giveUp = reject));
  const onStop = (): void => giveUp(new Error('Stopped.'));
  const timer = setTimeout(() => giveUp(new DeadlinePassed()), REQUEST_TIMEOUT_MS);
  stop?.addEventListener('abort', onStop);
  return Promise.race([givenUp, work(request.signal)])
    .catch((error: unknown) => {
      request.abort();
      throw error;
    })
    .finally(() => {
      clearTimeout(timer);
      stop?.removeEventListener('abort', onStop);
    });
}
