// The real NetInfo, over a native half that answers as its Java and Objective-C do.
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo'),
);

const isAndroid = Platform.OS === 'android';
let link = { type: 'unknown', metered: false };

function nativeState() {
  const isConnected = link.type !== 'none' && link.type !== 'unknown';
  // iOS asks SCNetworkReachability, to which a hotspot is Wi-Fi like any other.
  const isConnectionExpensive = isAndroid ? link.metered : link.type === 'cellular';
  return {
    type: link.type,
    isConnected,
    ...(isAndroid && { isInternetReachable: isConnected }),
    details: isConnected ? { isConnectionExpensive } : isAndroid ? {} : null,
  };
}

/** An event is sent only when the type changes. */
function connect(type, metered = type === 'cellular') {
  const changed = type !== link.type;
  link = { type, metered };
  if (changed) DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState());
}

jest.mocked(NativeModules.RNCNetInfo.getCurrentState).mockImplementation(async () => nativeState());
const { network } = require('.');
const fetched = jest.spyOn(globalThis, 'fetch');
const settle = () => new Promise((resolve) => setTimeout(resolve));

test('until the system has said, the phone is online and Wi-Fi-only downloads wait', async () => {
  network.current();
  await settle();
  expect(network.current()).toEqual({ online: true, metered: true });
});

test('reports each change once, and asks no third party', async () => {
  const seen = [];
  const stop = network.subscribe((connection) => seen.push(connection));
  for (const type of ['wifi', 'ethernet', 'cellular', 'none']) {
    connect(type);
    await settle();
  }
  stop();
  connect('wifi');
  expect(seen).toEqual([
    { online: true, metered: false },
    { online: true, metered: true },
    { online: false, metered: true },
  ]);
  expect(fetched).not.toHaveBeenCalled();
});

test('a metered hotspot is not Wi-Fi, where the phone can tell', () => {
  connect('none');
  connect('wifi', true);
  expect(network.current()).toEqual({ online: true, metered: isAndroid });
});

test('a change that sent no event is seen on coming back to the app', async () => {
  link = { type: 'none', metered: false };
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
  await settle();
  expect(network.current().online).toBe(false);
});
