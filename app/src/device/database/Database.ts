export type SqlValue = string | number | null;

export interface Queries {
  /** Runs one statement, and answers how many rows it changed. */
  run(sql: string, params?: readonly SqlValue[]): Promise<number>;
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Inserts all the rows or none. `insert` stops before VALUES: `INSERT INTO t (a, b)`. */
  insertMany(insert: string, rows: readonly (readonly SqlValue[])[]): Promise<void>;
}

/** Calls run one at a time, in the order they were made. */
export interface Database extends Queries {
  /** Commits when `work` resolves. Inside it use only `queries`: the database waits for it. */
  transaction<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result>;
}

/** SQL scripts. Script n turns version n into n + 1, so only ever append. */
export type Migrations = readonly string[];

/** Open each file once and keep it. After a refusal it may be tried again. */
export type OpenDatabase = (name: string, migrations: Migrations) => Promise<Database>;

/** What a SQLite driver provides. */
export interface Connection extends Omit<Queries, 'insertMany'> {
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}
