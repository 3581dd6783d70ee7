import type { AyahRef } from '@core/reference';

/** Runs in the page: opens an ayah, and says whether the list came to stand still. */
export async function openAt({ surah, ayah }: AyahRef): Promise<boolean> {
  /** Longer than the 100 ms for which the list goes on correcting its opening place. */
  const STILL_MS = 150;
  const PATIENCE_MS = 20_000;
  const byId = (id: string) => document.querySelector<HTMLElement>(`[data-testid="${id}"]`);
  const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

  // Home's field lies under the Reader, and opens an ayah there without a reload.
  const field = byId('quick-jump')!;
  const stale = byId('ayah-list');
  Reflect.set(HTMLInputElement.prototype, 'value', `${surah}:${ayah}`, field);
  field.dispatchEvent(new Event('input', { bubbles: true }));
  await pause(0);
  field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));

  const deadline = performance.now() + PATIENCE_MS;
  for (let last = ''; ; await pause(last ? STILL_MS : 20)) {
    if (performance.now() > deadline) return false;
    const list = byId('ayah-list');
    if (!list || list === stale) continue;
    await new Promise(requestAnimationFrame);
    const state = `${list.scrollTop} ${list.scrollHeight} ${list.textContent.length}`;
    if (state === last) return true;
    last = state;
  }
}
