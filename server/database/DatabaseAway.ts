/** PostgreSQL cannot be reached, or cannot work just now. */
export class DatabaseAway extends Error {
  constructor(cause: unknown) {
    super(causeOf(cause), { cause });
  }
}

/** SQLite's or PostgreSQL's code for an error. */
export const codeOf = (error: unknown) => String((error as { code?: unknown }).code);

/** A refusal from each of a name's addresses has a code and no message. */
export const causeOf = (error: unknown) => (error as Error).message || codeOf(error);

/** Whether the same request may work later: an outage, a lock held elsewhere or a full disk. */
export const isDatabaseAway = (error: unknown) =>
  error instanceof DatabaseAway ||
  /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY)/.test(codeOf(error));
