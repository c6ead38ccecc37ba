export interface Connection {
  online: boolean;
  /** On Wi-Fi or a cable. */
  onWifi: boolean;
}

export interface ConnectionSource {
  current(): Promise<Connection>;
  /** Calls `listener` when the connection may have changed. Returns a function that stops it. */
  watch(listener: () => void): () => void;
}
