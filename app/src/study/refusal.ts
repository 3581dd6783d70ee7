// Input that is not saved, and why.
import { NOT_TEXT } from '@core/typedText';
import { DatabaseUnavailableError } from '@/device/database/Database';

export class Refusal extends Error {
  constructor(
    message: string,
    /** The form field at fault. */
    readonly field?: string,
  ) {
    super(message);
  }
}

/** Answers the tidied `text` if it can be saved. */
export function requireText(text: string, field: string, maxLength: number): string {
  const refuse = (reason: string) => new Refusal(`The ${field} ${reason}`, field);
  if (!text) throw refuse('is empty');
  if ([...text].length > maxLength) {
    throw refuse(`takes at most ${maxLength.toLocaleString('en')} characters`);
  }
  if (NOT_TEXT.test(text)) throw refuse('has a character that is not text');
  return text;
}

/** What to tell the user. `outcome` opens the message when the cause is not in their terms. */
export const explain = (error: Error, outcome: string) =>
  error instanceof Refusal || error instanceof DatabaseUnavailableError
    ? error.message
    : `${outcome} (${error.message})`;
