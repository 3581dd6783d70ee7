// A sample of `npm run sweep`. SEED=n tries other ayahs.
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { parseRef, refOfNumber } from '@core/reference';
import { TOTAL_AYAHS } from '@core/surahs';
import { AS_INSTALLED, nameSetup, READER_LAYOUTS, setupsOf } from '../tools/sweep/setups';
import { sweep } from '../tools/sweep/sweep';
import '../tools/testing/seed';
import { startServer } from './support/server';

const ROWS_ONCE_OVERLAPPED = '2:52 18:10 18:12 36:10 15:16 26:137 65:9';
const HARD_TO_DRAW = '2:28 2:153 2:256 95:1 97:1 2:72 17:7 22:5 4:75 2:282 7:206 114:6';
const AYAHS_EACH = 6;

let server;
test.beforeAll(async () => void (server = await startServer()));
test.afterAll(() => server.stop());

for (const layout of READER_LAYOUTS) {
  test(`the hardest ayahs are drawn right in ${layout}`, async ({ browser }) => {
    const refs = `${ROWS_ONCE_OVERLAPPED} ${HARD_TO_DRAW}`.split(' ').map((ref) => parseRef(ref));
    expect(await sweep(browser, server.url, { ...AS_INSTALLED, layout }, refs)).toEqual([]);
  });

  // Between them: both fonts, both sizes, the three widths and none to three translations.
  const setups = setupsOf(layout).filter((_, at) => [2, 3, 4, 9].includes(at));
  const numbers = fc.noBias(fc.integer({ min: 1, max: TOTAL_AYAHS }));
  const sample = [...new Set(fc.sample(numbers, setups.length * AYAHS_EACH))].map(refOfNumber);
  for (const [turn, setup] of setups.entries()) {
    test(`a sample is drawn right in ${nameSetup(setup)}`, async ({ browser }) => {
      const refs = sample.filter((_, at) => at % setups.length === turn);
      expect(await sweep(browser, server.url, setup, refs)).toEqual([]);
    });
  }
}
