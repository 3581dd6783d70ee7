// Brings files from the server into `downloadedFiles`.
import { CodedError } from '@/failures/Failure';

export interface FileOrder {
  url: string;
  /** Where in `downloadedFiles` it goes. */
  path: string;
  bytes: number;
  md5: string;
}

export interface TransferOptions {
  signal: AbortSignal;
  /** How much of this file has arrived. */
  onProgress(bytes: number): void;
}

export interface Transfer {
  /**
   * The file appears at its path only if its size and hash match. An abort rejects, once nothing
   * more will be written; a phone then continues from the same byte when asked for it again.
   */
  download(order: FileOrder, options: TransferOptions): Promise<void>;
  /** Drops what aborted downloads had fetched for paths that begin so. */
  discardPartial(pathStart: string): void;
  freeBytes(): Promise<number>;
}

/** A request that failed with this status, or with no answer at all. */
export function requestFailure(status?: number): CodedError {
  if (!status) return new CodedError('offline');
  return status === 404
    ? new CodedError('missing')
    : new CodedError('httpStatus', { facts: { status } });
}

export class DamagedFileError extends CodedError {
  constructor() {
    super('damaged');
  }
}

export class NotEnoughStorageError extends CodedError {
  constructor() {
    super('notEnoughStorage');
  }
}
