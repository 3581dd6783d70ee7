import NetInfo from '@react-native-community/netinfo';
import type { Connection, Network } from './Network';

// By default NetInfo polls a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Until the first report, assume mobile data, so that Wi-Fi-only downloads wait.
let connection: Connection = { online: true, metered: true };
const listeners = new Set<(connection: Connection) => void>();

NetInfo.addEventListener(({ isConnected, type }) => {
  const online = isConnected !== false;
  const metered = type !== 'wifi' && type !== 'ethernet';
  if (online === connection.online && metered === connection.metered) return;
  connection = { online, metered };
  listeners.forEach((listener) => listener(connection));
});

export const network: Network = {
  current: () => connection,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
