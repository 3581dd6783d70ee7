// Stands in for the server and the keychain under the phone presets. Import it before the app.
// It answers what each test tells it to; the real server is tested over HTTP and in the browser.
import { EventEmitter } from 'node:events';

// A phone has React Native's FormData before axios loads; Jest has Node's.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
const axios = require('axios');

export const SERVER = 'https://quran.test';
process.env.EXPO_PUBLIC_SERVER_URL = SERVER;

/** The feed room, as an in-memory emitter with the server's event names. */
const mockRoom = Object.assign(new EventEmitter(), { close: () => mockRoom.removeAllListeners() });
jest.mock('socket.io-client', () => ({ io: () => mockRoom }));

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

export { mockKeychain as keychain, mockRoom as room };

/** By "METHOD /path". Anything else finds the server unreachable. */
export const answers = new Map<string, [status: number, body?: unknown]>();
export const calls = [];

axios.defaults.adapter = async (config) => {
  const name = `${config.method.toUpperCase()} ${config.url}`;
  calls.push({ name, ...config });
  const [status, data = ''] = answers.get(name) ?? [];
  const response = status && { status, data, config, headers: {}, statusText: '' };
  if (status < 300) return response;
  throw new axios.AxiosError('Failed', undefined, config, undefined, response);
};

export const account = (uid: string, role = 'member') => ({
  uid,
  role,
  displayName: `Member ${uid}`,
  avatarKey: null,
  bio: '',
  followers: 0,
  following: 0,
  followedByMe: false,
});

export const post = (id: string, fields = {}) => ({
  id,
  surah: 36,
  ayahFrom: 1,
  ayahTo: 5,
  reciterId: 'alafasy',
  caption: `Caption ${id}`,
  authorUid: 'two',
  author: account('two'),
  likeCount: 0,
  likedByMe: false,
  commentCount: 0,
  state: 'published',
  createdAt: '2030-01-01T12:00:00.000Z',
  ...fields,
});
