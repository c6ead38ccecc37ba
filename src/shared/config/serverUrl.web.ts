/** The preview is served by the server that it calls. */
export function serverUrl(): string {
  return window.location.origin;
}
