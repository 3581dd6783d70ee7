import type { Connection, Network } from '../Network';

export function createFakeNetwork(): Network & { set(change: Partial<Connection>): void } {
  let connection: Connection = { online: true, metered: false };
  const listeners = new Set<(connection: Connection) => void>();
  return {
    current: () => connection,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(change) {
      connection = { ...connection, ...change };
      listeners.forEach((listener) => listener(connection));
    },
  };
}
