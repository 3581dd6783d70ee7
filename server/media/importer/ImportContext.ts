import { isDiskFull, isSystemError, OperatorError } from '../../OperatorError';
import type { MediaStore } from '../MediaStore';
import { ArchiveFailure } from '../sources/download';
import type { Sources } from '../sources/Sources';
import type { Ears } from './Ears';
import type { AyahWords } from './wordMarks';

export interface Reporter {
  say(line: string): void;
  progress(done: number, total: number): void;
  /** Something was left out, and the rest goes on. */
  refuse(cause: string): void;
}

export interface ImportContext {
  store: MediaStore;
  sources: Sources;
  report: Reporter;
  /** The surahs whose audio is wanted. */
  surahs: number[];
  /** Whether other audio may take the place of what is published. */
  replace: boolean;
  wordMap: AyahWords[];
  ears: Ears;
}

/** Reports a fault of one entry. A full disk, or a fault of ours, stops everything instead. */
export const reportTo = (report: Reporter) => (error: unknown) => {
  if (!(error instanceof OperatorError || isSystemError(error)) || isDiskFull(error)) throw error;
  report.refuse(error.message);
  return undefined;
};

/** Reports a fault of one file. A failing archive stops its whole set instead. */
export const skipFile = (report: Reporter) => (error: unknown) => {
  if (error instanceof ArchiveFailure) throw error;
  return reportTo(report)(error);
};
