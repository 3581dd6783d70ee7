export interface Connection {
  online: boolean;
  /** Mobile data or a metered hotspot, as far as the platform tells. */
  metered: boolean;
}

export interface Network {
  current(): Connection;
  /** Calls back on each change, until the returned function is called. */
  subscribe(listener: (connection: Connection) => void): () => void;
}
