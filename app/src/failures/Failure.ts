// What went wrong, as a code. `describeFailure` finds its words.
import type { en } from '@/messages/en';

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type FailureCode = Paths<typeof en.failures>;

/** Plain data, so that the store can hold it. */
export interface Failure {
  /** A `FailureCode`, or any code that the server answered with. */
  code: string;
  /** The values that its message needs. */
  facts?: Record<string, unknown>;
  /** The form field at fault. */
  field?: string;
  /** The HTTP status, if the server was reached. */
  status?: number;
  /** What led to it. Its words fill `{{reason}}`. */
  cause?: Failure;
  /** English from the server or an earlier release, for a code that the catalogue lacks. */
  wording?: string;
}

/** A failure that was foreseen, and has words of its own. */
export class CodedError extends Error {
  readonly failure: Failure;

  constructor(code: FailureCode, details?: Omit<Failure, 'code'>) {
    super(code);
    this.failure = { code, ...details };
  }
}

const isFailure = (value: unknown): value is Failure =>
  !(value instanceof Error) && typeof Object(value).code === 'string';

export const isForeseen = (thrown: unknown) => thrown instanceof CodedError || isFailure(thrown);

/** `otherwise` names an error that nobody foresaw. */
export function toFailure(thrown: unknown, otherwise: FailureCode = 'unexpected'): Failure {
  if (thrown instanceof CodedError) return thrown.failure;
  if (isFailure(thrown)) return thrown;
  return { code: otherwise, facts: { detail: String(Object(thrown).message ?? thrown) } };
}
