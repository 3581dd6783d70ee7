import { CodedError } from '@/failures/Failure';

export type MediaFailureKind =
  /** The server cannot be reached, or stopped answering. */
  | 'offline'
  | 'serverFailing'
  /** A web page came in place of the file, as from a hotspot. */
  | 'signInPage'
  | 'missing'
  | 'damaged';

/** Why the catalogue or a media file could not be had. */
export class MediaFailure extends CodedError {
  constructor(readonly kind: MediaFailureKind) {
    super(kind);
  }
}

/** Whether trying again later may help. */
export const mayPass = (kind: string) =>
  kind === 'offline' || kind === 'serverFailing' || kind === 'signInPage';
