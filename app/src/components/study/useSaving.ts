import { useRef, useState } from 'react';
import { explain, Refusal } from '@/study/refusal';

/** Runs one save at a time, and keeps the reason for a failure. */
export function useSaving() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Error>();

  async function save(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    setBusy((running.current = true));
    setFailure(undefined);
    await work().catch(setFailure);
    setBusy((running.current = false));
  }

  return {
    save,
    busy,
    error: failure && explain(failure, 'This was not saved. Try again.'),
    /** The form field that `error` is about. */
    field: failure instanceof Refusal ? failure.field : undefined,
  };
}
