// `npm run sweep [-- LAYOUT]`: opens the built Reader at every ayah, and fails on any fault.
// SEED=n deals the ayahs to other settings.
import { chromium } from '@playwright/test';
import pLimit from 'p-limit';
import { refOfNumber } from '@core/reference';
import { TOTAL_AYAHS } from '@core/surahs';
import { launchOptions } from '../../e2e/support/browser';
import { startServer } from '../../e2e/support/server';
import { nameSetup, READER_LAYOUTS, setupsOf } from './setups';
import { sweep } from './sweep';

/** A page spends most of its time waiting for the list to stand still. */
const PAGES_AT_ONCE = 2;

const asked = process.argv[2];
const layouts = READER_LAYOUTS.filter((layout) => !asked || layout === asked);
if (layouts.length === 0) throw new Error(`No such layout: ${asked}. Name cards or flowing.`);

const seed = Number(process.env.SEED ?? 0);
const refs = Array.from({ length: TOTAL_AYAHS }, (_, at) => refOfNumber(at + 1));
const server = await startServer();
const browser = await chromium.launch(launchOptions);
const limit = pLimit(PAGES_AT_ONCE);
let faultCount = 0;
for (const layout of layouts) {
  const runs = setupsOf(layout).map((setup, turn, { length }) =>
    limit(async () => {
      const share = refs.filter((_, at) => (at + seed) % length === turn);
      const faults = await sweep(browser, server.url, setup, share);
      console.log([`${nameSetup(setup)}: ${share.length} ayahs opened`, ...faults].join('\n  '));
      faultCount += faults.length;
    }),
  );
  await Promise.all(runs);
}
await browser.close();
await server.stop();
console.log(`${TOTAL_AYAHS * layouts.length} openings, ${faultCount} faults.`);
process.exitCode = faultCount > 0 ? 1 : 0;
