/** Reports errors that nothing caught, and leaves their handling as it was. */
export function onUncaught(report: (error: unknown) => void): void {
  addEventListener('error', ({ error, message }) => report(error ?? message));
  addEventListener('unhandledrejection', ({ reason }) => report(reason));
}
