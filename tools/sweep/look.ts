// Runs in the page: opens an ayah, waits for the list to stand still, and measures what is drawn.
import type { AyahRef } from '@core/reference';

export interface Box {
  top: number;
  bottom: number;
}

export interface DrawnText extends Box {
  /** 0 for the basmala. */
  ayah: number;
  text: string;
  font: string;
  translations: string[];
  /** Words whose ink leaves the box of their paragraph, or the list's sides. */
  clipped: string[];
  /** Words with a sign on another line, where it is drawn twice, or stretched away from them. */
  parted: string[];
}

/** Distances are from the top of the list. */
export interface Drawn {
  height: number;
  lineHeight: number;
  /** The list's rows on screen: cards, or pages. */
  rows: Box[];
  texts: DrawnText[];
}

export async function openAndLook({ surah, ayah }: AyahRef): Promise<Drawn | null> {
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
    if (performance.now() > deadline) return null;
    const list = byId('ayah-list');
    if (!list || list === stale) continue;
    await new Promise(requestAnimationFrame);
    const state = `${list.scrollTop} ${list.scrollHeight} ${list.textContent.length}`;
    if (state === last) break;
    last = state;
  }

  const list = byId('ayah-list')!;
  const frame = list.getBoundingClientRect();
  const boxOf = (element: Element): Box => {
    const { top, bottom } = element.getBoundingClientRect();
    return { top: top - frame.top, bottom: bottom - frame.top };
  };
  const onScreen = (element: Element) =>
    boxOf(element).bottom > 1 && boxOf(element).top < frame.height - 1;
  const pen = document.createElement('canvas').getContext('2d')!;

  function read(element: HTMLElement): DrawnText {
    const paragraph = element.closest('div[lang=ar]') ?? element.querySelector('[lang=ar]')!;
    const arabic = paragraph.contains(element) ? element : paragraph;
    const { fontSize, fontFamily } = getComputedStyle(arabic);
    Object.assign(pen, { font: `${fontSize} ${fontFamily}`, direction: 'rtl', textAlign: 'left' });

    const characters: [Node, number][] = [];
    const nodes = document.createTreeWalker(arabic, NodeFilter.SHOW_TEXT);
    while (nodes.nextNode()) {
      const node = nodes.currentNode as Text;
      for (let at = 0; at < node.length; at++) characters.push([node, at]);
    }
    const box = paragraph.getBoundingClientRect();
    const text = arabic.textContent;
    const [clipped, parted]: [string[], string[]] = [[], []];
    for (const { 0: word, index } of text.matchAll(/(?:۞ )?\S+(?: [\p{M}۩])*/gu)) {
      const range = new Range();
      const [lastNode, lastAt] = characters[index + word.length - 1]!;
      range.setStart(...characters[index]!);
      range.setEnd(lastNode, lastAt + 1);
      const { top, left, width, height } = range.getBoundingClientRect();
      const ink = pen.measureText(word);
      const oneLine = ink.fontBoundingBoxAscent + ink.fontBoundingBoxDescent;
      if (height > oneLine + 2 || width > ink.width + oneLine / 8) parted.push(word);
      const baseline = top + ink.fontBoundingBoxAscent;
      const beyond = Math.max(
        box.top - (baseline - ink.actualBoundingBoxAscent),
        baseline + ink.actualBoundingBoxDescent - box.bottom,
        Math.max(box.left, frame.left) - (left - ink.actualBoundingBoxLeft),
        left + ink.actualBoundingBoxRight - Math.min(box.right, frame.right),
      );
      // A canvas rounds ink outwards to whole pixels.
      if (beyond > 1.5) clipped.push(word);
    }
    const loaded = [...document.fonts].some(
      ({ family, status }) => family.includes(fontFamily) && status === 'loaded',
    );
    const meanings = element.querySelectorAll('[lang]:not([lang=ar])');
    return {
      ...boxOf(element),
      ayah: Number(element.dataset.testid!.split('-')[2] ?? 0),
      text,
      font: loaded ? `${fontFamily} ${fontSize}` : 'none',
      translations: [...meanings].map(({ textContent }) => textContent),
      clipped,
      parted,
    };
  }

  const all = (selector: string) =>
    [...list.querySelectorAll<HTMLElement>(selector)]
      .filter(onScreen)
      .sort((a, b) => boxOf(a).top - boxOf(b).top);
  const texts = all('[data-testid^=ayah-], [data-testid^=basmala-]');
  const rows = new Set(texts.map((text) => text.closest('[data-testid^=page-]') ?? text));
  for (const page of all('[data-testid^=page-]')) rows.add(page);
  return {
    height: frame.height,
    lineHeight: parseFloat(getComputedStyle(texts.at(-1) ?? list).lineHeight) || 0,
    rows: [...rows].map(boxOf).sort((a, b) => a.top - b.top),
    texts: texts.map(read).sort((a, b) => a.ayah - b.ayah),
  };
}
