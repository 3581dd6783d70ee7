// Keeps the store's marks current for this surah. A component, so that a change redraws no list.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { marksRead } from '@/store/study';
import { readStudy } from '@/store/studyData';

/** Opening the database waits until the text is on screen. */
const FIRST_READ_DELAY_MS = 400;

let opened = false;

export function StudyMarks({ surah }: { surah: number }) {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const revision = useAppSelector(({ study }) => study.revision);
  useEffect(() => {
    let current = focused;
    const read = () =>
      readStudy(async ({ bookmarks, notes }) => {
        opened = true;
        const bookmarked = await bookmarks.ayahsIn(surah);
        const noteIds = await notes.latestIn(surah);
        if (current) dispatch(marksRead({ surah, bookmarked, noteIds }));
        // Reading goes on without marks; saving says why it cannot.
      }).catch(() => undefined);
    const timer = focused ? setTimeout(read, opened ? 0 : FIRST_READ_DELAY_MS) : undefined;
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [dispatch, focused, surah, revision]);
  return null;
}
