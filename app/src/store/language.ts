// Keeps the interface in the language chosen, or else in the device's.
import { AppState } from 'react-native';
import { deviceLanguages } from '@/device/languages';
import { logged, logProblem } from '@/failures/log';
import { i18n } from '@/messages';
import { bestLanguage, loadCatalogue } from '@/messages/catalogues';
import { onLanguageShown } from '@/messages/language';
import type { AppStore, RootState } from '.';
import { onChange } from './listen';

/** A catalogue that is slower than this finds the app open in English. */
const LONGEST_WAIT_MS = 3_000;

const selectChoice = ({ settings }: RootState) => settings.language;

/** Resolves when the first screen can be drawn. */
export function startLanguage(store: AppStore, onNotLoaded: () => void): Promise<void> {
  function wanted(): string {
    const choice = selectChoice(store.getState());
    return bestLanguage([...(choice ? [choice] : []), ...deviceLanguages()]);
  }

  async function follow(): Promise<void> {
    const code = wanted();
    if (code === i18n.language) return;
    try {
      await loadCatalogue(code);
    } catch (error) {
      logProblem('loading a language', error);
      return onNotLoaded();
    }
    if (code === wanted() && code !== i18n.language) await i18n.changeLanguage(code);
  }

  onChange(store, selectChoice, follow);
  // Android keeps the app running while its language is changed.
  AppState.addEventListener('change', (state) => state === 'active' && void follow());
  // Reminders carry their words from when they were scheduled.
  onLanguageShown(() => {
    if (!store.getState().settings.reminders) return;
    import('./reminders')
      .then(({ reschedule }) => reschedule(true))
      .catch(logged('rewording the reminders'));
  });

  return new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_WAIT_MS);
    void follow().finally(() => (clearTimeout(timer), resolve()));
  });
}
