test.each([
  ['release', ' https://quran.test/ ', true],
  ['release', 'http://quran.test', false],
  ['release', 'quran.test', false],
  ['release', '', false],
  ['development', 'http://quran.test', true],
])('a %s build given "%s" can use it: %s', (kind, address, usable) => {
  jest.replaceProperty(globalThis, '__DEV__', kind === 'development');
  process.env.EXPO_PUBLIC_SERVER_URL = address;
  jest.isolateModules(() => {
    expect(require('./serverUrl').HAS_USABLE_SERVER).toBe(usable);
  });
});
