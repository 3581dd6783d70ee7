import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connection, Network } from './Network';

// Until the first report, assume mobile data, so that Wi-Fi-only downloads wait.
let connection: Connection = { online: true, metered: true };
const listeners = new Set<(connection: Connection) => void>();
let watching = false;

function report({ isConnected, type }: NetInfoState): void {
  const online = isConnected !== false;
  const metered = type !== 'wifi' && type !== 'ethernet';
  if (online === connection.online && metered === connection.metered) return;
  connection = { online, metered };
  listeners.forEach((listener) => listener(connection));
}

function watch(): void {
  if (watching) return;
  watching = true;
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(report);
}

export const network: Network = {
  current() {
    watch();
    return connection;
  },
  subscribe(listener) {
    watch();
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
