import type { Settings } from '../settings';

export interface Command {
  /** The arguments, as the help shows them. */
  usage: string;
  summary: string;
  /** Throws an `OperatorError` to stop with one line and a failing exit code. */
  run(args: string[], settings: Settings): Promise<void>;
}
