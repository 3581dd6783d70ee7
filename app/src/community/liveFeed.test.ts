import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { expect, test, vi } from 'vitest';
import { joinFeed } from './liveFeed';

vi.mock('socket.io-client');
vi.mock('@/device/serverUrl', () => ({ SERVER_URL: 'https://quran.test' }));
vi.mock('./token', () => ({}));
vi.useFakeTimers();

test.each([
  ['database_away', { tries: 1, rejections: 0 }],
  ['signed_out', { tries: 0, rejections: 1 }],
  ['account_suspended', { tries: 0, rejections: 1 }],
])('a socket refused with %s leads to %j', (code, expected) => {
  const socket = Object.assign(new EventEmitter(), { active: false, connect: vi.fn() });
  vi.mocked(io).mockReturnValue(socket);
  const onRejected = vi.fn();
  joinFeed('one', { events: {}, onJoined() {}, onRejected });
  socket.emit('connect_error', { data: { code } });
  vi.runAllTimers();
  expect({
    tries: socket.connect.mock.calls.length,
    rejections: onRejected.mock.calls.length,
  }).toEqual(expected);
});
