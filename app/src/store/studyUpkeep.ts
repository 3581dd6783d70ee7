// Keeps what is due, and the reminders of it, current.
import { isAnyOf } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import type { AppStore } from '.';
import { addAppListener } from './listen';
import { studyApi } from './study';

export function startStudyUpkeep({ dispatch, getState }: AppStore): void {
  // More may have fallen due while the app was away.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') dispatch(studyApi.util.invalidateTags(['Plans']));
  });

  const { createPlan, addToPlan, deletePlan, rate } = studyApi.endpoints;
  dispatch(
    addAppListener({
      matcher: isAnyOf(
        ...[createPlan, addToPlan, deletePlan, rate].map((one) => one.matchFulfilled),
      ),
      async effect() {
        if (getState().settings.reminders) await (await import('./reminders')).reschedule(true);
      },
    }),
  );
}
