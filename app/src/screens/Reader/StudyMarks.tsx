// Keeps this surah's marks loaded. A component, so that a change redraws no list.
import { useEffect, useState } from 'react';
import { studyApi } from '@/store/study';

/** Opening the database waits until the text is on screen. */
const FIRST_READ_DELAY_MS = 400;

let opened = false;

/** Reading goes on without marks if they fail; saving says why it cannot. */
export function StudyMarks({ surah }: { surah: number }) {
  const [ready, setReady] = useState(opened);
  useEffect(() => {
    const timer = setTimeout(() => setReady((opened = true)), FIRST_READ_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  studyApi.endpoints.marks.useQuerySubscription(surah, { skip: !ready });
  return null;
}
