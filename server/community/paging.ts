import { LIMITS } from '@core/community';

/** One row more than a page, which tells whether another page follows. */
export const ROWS_TO_READ = LIMITS.pageSize + 1;

/** Cuts rows, read in falling order of position, into a page and the cursor of the next. */
export function toPage<Row extends { position: number }>(read: Row[]) {
  const rows = read.slice(0, LIMITS.pageSize);
  const nextCursor = read.length > rows.length ? String(rows.at(-1)?.position) : null;
  return { rows, nextCursor };
}
