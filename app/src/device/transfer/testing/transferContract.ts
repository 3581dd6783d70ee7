// What every `Transfer` must do, against a loopback server. It runs under Vitest and Jest.
import { createHash } from 'node:crypto';
import { createServer, type RequestListener } from 'node:http';

const AUDIO = Buffer.from(Array.from({ length: 4_000 }, (_, at) => at % 251));
export const HALF = AUDIO.length / 2;
const PATH = 'set/001001.mp3';

export const ANSWERS: Record<string, RequestListener> = {
  whole({ headers }, response) {
    const start = Number(/\d+/.exec(headers.range ?? '')?.[0] ?? 0);
    response.writeHead(start ? 206 : 200).end(AUDIO.subarray(start));
  },
  stalled: (_, response) => response.write(AUDIO.subarray(0, HALF)),
};

const BAD_ANSWERS: [string, RequestListener, RegExp][] = [
  ['a truncated file', (_, response) => response.end(AUDIO.subarray(0, HALF)), /damaged/],
  [
    'a web page sent with status 200',
    (_, response) => response.end('<html>Sign in to the Wi-Fi</html>'.padEnd(AUDIO.length)),
    /damaged/,
  ],
  ['a body that never ends', (_, response) => response.write(Buffer.alloc(9_000)), /damaged/],
  [
    'a dropped connection',
    (_, response) => response.write(AUDIO.subarray(0, HALF), () => response.destroy()),
    /offline/,
  ],
  ['a missing file', (_, response) => response.writeHead(404).end(), /missing/],
  ['a failing server', (_, response) => response.writeHead(503).end(), /httpStatus/],
];

export function transferContract({ test, expect, beforeEach, afterAll }, transfer, files) {
  const rig = {
    answer: ANSWERS.whole,
    query: '',
    /** The Range header of each request. */
    ranges: [] as (string | undefined)[],
    download: (signal = new AbortController().signal, onProgress = (_: number) => void _) =>
      transfer.download(
        {
          url: `http://127.0.0.1:${server.address().port}/001001.mp3${rig.query}`,
          path: PATH,
          bytes: AUDIO.length,
          md5: createHash('md5').update(AUDIO).digest('hex'),
        },
        { signal, onProgress },
      ),
    async abortHalfway() {
      rig.answer = ANSWERS.stalled;
      const controller = new AbortController();
      const download = rig.download(controller.signal, (at) => at === HALF && controller.abort());
      await expect(download).rejects.toThrow();
    },
    async expectWholeDownload() {
      expect(await files.read(PATH)).toBeNull();
      rig.answer = ANSWERS.whole;
      await rig.download();
      expect(AUDIO.equals(Buffer.from(await files.read(PATH)))).toBe(true);
    },
  };
  const server = createServer((request, response) => {
    rig.ranges.push(request.headers.range);
    rig.answer(request, response);
  });
  const listening = new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  beforeEach(async () => {
    await listening;
    await files.remove('set');
    rig.ranges = [];
  });
  afterAll(() => void server.close().closeAllConnections());

  test('stores a file whose size and hash match', rig.expectWholeDownload);

  for (const [name, answer, message] of BAD_ANSWERS) {
    test(`${name} is not counted as downloaded, and is fetched again`, async () => {
      rig.answer = answer;
      await expect(rig.download()).rejects.toThrow(message);
      await rig.expectWholeDownload();
    });
  }

  test('a partial download is not there for the player', async () => {
    await rig.abortHalfway();
    expect([await files.open(PATH), await files.list('set')]).toEqual([null, []]);
    await rig.expectWholeDownload();
  });

  test('reports free space', async () => expect(await transfer.freeBytes()).toBeGreaterThan(0));

  return rig;
}
