import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { studyChanged } from '@/store/study';
import { readStudy } from '@/store/studyData';
import type { Study } from '@/study/Study';
import { useLoaded } from '../useLoaded';

/** Reads saved data, and again after each change. Wrap `read` in useCallback. */
export function useStudy<Value>(read: (study: Study) => Promise<Value>) {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  // A screen that is out of sight catches up when it is back.
  const revision = useAppSelector(({ study }) => (focused ? study.revision : null));
  useEffect(() => {
    if (!focused) return;
    // More may have fallen due while the app was away.
    const resumed = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch(studyChanged());
    });
    return () => resumed.remove();
  }, [dispatch, focused]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a new revision is a reason to read again
  return useLoaded(useCallback(() => readStudy(read), [read, revision]));
}
