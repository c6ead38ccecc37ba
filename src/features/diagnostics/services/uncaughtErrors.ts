/** How long a crash is held up while its report is stored. */
const GRACE_MS = 500;

/** Calls `record` on an uncaught error, and then lets React Native handle it as usual. */
export function watchUncaughtErrors(record: () => Promise<void>): void {
  const usualHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // In a release build the usual handler ends the process, with any write still under way.
    const grace = new Promise((resolve) => setTimeout(resolve, GRACE_MS));
    void Promise.race([record(), grace]).then(() => usualHandler(error, isFatal));
  });
}
