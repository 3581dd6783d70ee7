import { useCallback, useEffect, useState } from 'react';

interface Loaded<Value> {
  /** The last value loaded; it stays while a newer one is on its way. */
  value?: Value;
  error?: Error;
  retry(): void;
}

/** Runs `load`, and again whenever it changes: wrap it in useCallback. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [result, setResult] = useState<{ value?: Value; error?: Error }>({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let current = true;
    load().then(
      (value) => current && setResult({ value }),
      (error: Error) => current && setResult({ error }),
    );
    return () => {
      current = false;
    };
  }, [load, attempt]);
  const retry = useCallback(() => {
    setResult({});
    setAttempt((count) => count + 1);
  }, []);
  return { ...result, retry };
}
