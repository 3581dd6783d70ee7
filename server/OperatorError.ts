/** A failure that the operator can put right. It is printed as one line, with no stack. */
export class OperatorError extends Error {}

/** The operating system's errors, such as a missing file or a full disk, name their own cause. */
export const isSystemError = (
  error: unknown,
): error is NodeJS.ErrnoException & { syscall: string } =>
  error instanceof Error && 'syscall' in error;

export const isDiskFull = (error: unknown) =>
  isSystemError(error) && (error.code === 'ENOSPC' || error.code === 'EDQUOT');

/** Says what a refusal is about: "001.json: 1:3 is missing". */
export async function about<T>(subject: string, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof OperatorError) error.message = `${subject}: ${error.message}`;
    throw error;
  }
}
