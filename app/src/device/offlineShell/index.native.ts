/** A phone has the app's code and text installed already. */
export function keepAppOffline(): void {}
export function watchForUpgrade(): void {}
