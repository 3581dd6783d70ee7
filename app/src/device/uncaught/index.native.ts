/** Reports errors that nothing caught, and leaves their handling as it was. */
export function onUncaught(report: (error: unknown) => void): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    report(error);
    handle(error, isFatal);
  });
}
