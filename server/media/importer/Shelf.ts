import { OperatorError } from '../../OperatorError';
import type { Part } from './Part';

/** Puts parts into a set, as the files of its layout. */
export interface Shelf {
  put(part: Part): Promise<void>;
  /** Finishes whatever waits for more parts. */
  settle(): Promise<void>;
}

export const differsFromPublished = ({ label }: Part) =>
  new OperatorError(
    `${label}: it differs from the published audio, which stays; add --replace to publish it instead`,
  );
