import type { Browser } from '@playwright/test';
import { formatRef, type AyahRef } from '@core/reference';
import { phoneViewport } from '../../e2e/support/browser';
import { openApp } from '../../e2e/support/listening';
import { showEditions } from '../../e2e/support/steps';
import { judge } from './judge';
import { look } from './look';
import { openAt } from './openAt';
import { nameSetup, type Setup } from './setups';

const BESIDE_ENGLISH = ['ur.maududi', 'fr.hamidullah'];

/** Opens the Reader at each ayah in one page, and gives every fault that it shows. */
export async function sweep(browser: Browser, url: string, setup: Setup, refs: AyahRef[]) {
  const { layout, arabicFont, fontSize, width, translations } = setup;
  const viewport = { ...phoneViewport, width };
  const page = await browser.newPage({ viewport, serviceWorkers: 'block' });
  const faults: string[] = [];
  page.on('pageerror', ({ message }) => faults.push(`${nameSetup(setup)}: ${message}`));
  // tsx names functions through __name, also those that are sent to the page.
  await page.addInitScript('window.__name = (named) => named');
  await openApp(page, translations > 1 ? `${url}/translations` : url, {
    settings: { readerLayout: layout, arabicFont, fontSize },
    translations: translations === 0 ? { shownIds: [] } : {},
  });
  if (translations > 1) {
    await showEditions(page, ...BESIDE_ENGLISH.slice(0, translations - 1));
    await page.goto(url);
  }
  await page.getByTestId('quick-jump').waitFor();
  for (const ref of refs) {
    const stood = await page.evaluate(openAt, ref);
    const found = stood ? judge(ref, setup, await page.evaluate(look)) : ['it never stood still'];
    faults.push(...found.map((fault) => `${formatRef(ref)} (${nameSetup(setup)}): ${fault}`));
  }
  await page.close();
  return faults;
}
