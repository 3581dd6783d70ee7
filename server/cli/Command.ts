import type { Settings } from '../settings';

export interface Command {
  /** The arguments, as the help shows them. */
  usage: string;
  summary: string;
  /** Throws a `Refusal` to stop with one line and a failing exit code. */
  run(args: string[], settings: Settings): Promise<void>;
}
