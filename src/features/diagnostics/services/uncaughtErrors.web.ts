export function watchUncaughtErrors(record: () => Promise<void>): void {
  window.addEventListener('error', () => void record());
}
