/** Makes something on first use and keeps it. After a failure the next call tries again. */
export function onDemand<Value>(make: () => Promise<Value>): () => Promise<Value> {
  let making: Promise<Value> | undefined;
  return () =>
    (making ??= make().catch((error) => {
      making = undefined;
      throw error;
    }));
}
