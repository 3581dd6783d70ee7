import type { Extent } from '../../following/Viewport';

export interface Line {
  text: string;
  y: number;
  height: number;
}

/** Where texts lie that were joined by spaces and broken into these lines. */
export function runsOnLines(texts: string[], lines: Line[]): Extent[] {
  let lineEnd = 0;
  const lineEnds = lines.map(({ text }) => (lineEnd += text.length));
  const lineAt = (offset: number) => lines.at(lineEnds.findIndex((end) => offset < end))!;
  let start = 0;
  return texts.map(({ length }) => {
    const [first, last] = [lineAt(start), lineAt(start + length - 1)];
    start += length + 1;
    return { top: first.y, height: last.y + last.height - first.y };
  });
}
