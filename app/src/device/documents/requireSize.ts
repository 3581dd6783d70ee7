import { CodedError } from '@/failures/Failure';

export function requireSize(bytes: number, maxBytes: number): void {
  if (bytes <= maxBytes) return;
  throw new CodedError('dataFile.tooLarge', { facts: { maxMegabytes: maxBytes / 1e6 } });
}
