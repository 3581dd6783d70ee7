// Runs in the page: measures what the Reader has drawn.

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

export function look(): Drawn {
  const list = document.querySelector('[data-testid=ayah-list]')!;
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
      const { top, left, width } = range.getBoundingClientRect();
      // A canvas would shape the sign apart from a plain space.
      const ink = pen.measureText(word.replaceAll(' ', '\u00a0'));
      // A sign that has gone to the next line leaves only an empty box there.
      const wraps = [...range.getClientRects()].some((part) => Math.abs(part.top - top) > 2);
      if (wraps || width > ink.width + parseFloat(fontSize) / 4) parted.push(word);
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
