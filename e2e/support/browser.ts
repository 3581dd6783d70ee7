// The system's Chromium: CHROMIUM names it, or else it is found on PATH.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((n) => join(folder, n)),
  )
  .find((path) => existsSync(path));

const chromiumPath = process.env.CHROMIUM ?? onPath;

export const phoneViewport = { width: 390, height: 844 };

export const launchOptions = {
  executablePath: chromiumPath,
  args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
};
