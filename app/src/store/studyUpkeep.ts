// Keeps what is due, and the reminders of it, current.
import { isAnyOf, isFulfilled } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import type { AppStore } from '.';
import { addAppListener } from './listen';
import { studyApi } from './study';

/** By name, since its endpoint loads with Settings. */
const isImportDone = (action: unknown) =>
  isFulfilled(action) && Object(action.meta.arg).endpointName === 'importData';

export function startStudyUpkeep({ dispatch, getState }: AppStore): void {
  // More may have fallen due while the app was away.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') dispatch(studyApi.util.invalidateTags(['Plans']));
  });

  const { createPlan, addToPlan, deletePlan, rate } = studyApi.endpoints;
  const isPlanChanged = isAnyOf(
    ...[createPlan, addToPlan, deletePlan, rate].map((one) => one.matchFulfilled),
  );
  dispatch(
    addAppListener({
      predicate: (action) => isPlanChanged(action) || isImportDone(action),
      async effect() {
        if (getState().settings.reminders) await (await import('./reminders')).reschedule(true);
      },
    }),
  );
}
