import { sql, type SelectQueryBuilder } from 'kysely';
import { LIMITS, type Page } from '@core/community';

/** One row more than a page, which tells whether another page follows. */
export const ROWS_TO_READ = LIMITS.pageSize + 1;

export type Paged<Row> = Page & { rows: Row[] };

/** The page of a query's rows below the cursor, in falling order of a position column. */
export async function readPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  column: string,
  cursor: number,
): Promise<Paged<Row>> {
  const position = sql.ref<number>(column);
  const read = await query
    .select(position.as('pagedBy'))
    .where(position, '<', sql.val(cursor))
    .orderBy(position, 'desc')
    .limit(ROWS_TO_READ)
    .$castTo<{ pagedBy: number }>()
    .execute();
  const page = read.slice(0, LIMITS.pageSize) as { pagedBy: number }[];
  return {
    rows: page.map(({ pagedBy, ...row }) => row as Row),
    nextCursor: read.length > page.length ? String(page.at(-1)?.pagedBy) : null,
  };
}
