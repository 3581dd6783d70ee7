/** A failure that the operator can put right. It is printed as one line, with no stack. */
export class Refusal extends Error {}

/** The operating system's errors, such as a missing file or a full disk, name their own cause. */
export const isSystemError = (error: unknown): error is NodeJS.ErrnoException =>
  error instanceof Error && 'syscall' in error;
