import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { logged } from '@/failures/log';
import type { Connection, Network } from './Network';

// Until the first report, assume mobile data, so that Wi-Fi-only downloads wait.
let connection: Connection = { online: true, metered: true };
const listeners = new Set<(connection: Connection) => void>();
let watching = false;

function report({ isConnected, type, details }: NetInfoState): void {
  // Until the system first calls back, Android says "unknown" and not connected.
  const online = type === 'unknown' || isConnected !== false;
  // Android knows a metered hotspot for what it is. iOS calls only mobile data expensive.
  const metered = type === 'cellular' || (details?.isConnectionExpensive ?? true);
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
  // Android sends no event when a network is marked as metered, and iOS none to a suspended app.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') NetInfo.refresh().catch(logged('reading the connection'));
  });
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
