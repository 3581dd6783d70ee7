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
    const { SERVER_URL_FAULT } = require('./serverUrl');
    expect(SERVER_URL_FAULT).toEqual(
      usable ? null : expect.stringContaining('EXPO_PUBLIC_SERVER_URL'),
    );
  });
});
