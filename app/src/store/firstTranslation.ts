// A first start shows the translation in the device's language, if the server has one.
import { deviceLanguages } from '@/device/languages';
import { baseLanguage } from '@/messages/language';
import { BUNDLED_EDITION } from '@/quran/translations';
import type { AppStore } from '.';
import { onChange } from './listen';
import { firstEditionAwaited, firstEditionsChosen } from './translations';

export function startFirstTranslation(store: AppStore): void {
  const show = (...ids: string[]) => void store.dispatch(firstEditionsChosen(ids));

  function choose(): void {
    const { translations, catalog } = store.getState();
    if (translations.shownChosen) return;
    for (const language of deviceLanguages().map(baseLanguage)) {
      if (language === BUNDLED_EDITION.language) break;
      // Whoever reads Arabic needs no translation.
      if (language === 'ar') return show();
      if (!catalog.seen) return;
      const edition = catalog.seen.editions.find(
        (one) => one.available && baseLanguage(one.language) === language,
      );
      if (!edition) continue;
      if (translations.installed.some(({ id }) => id === edition.id)) return show(edition.id);
      if (translations.shownIds.includes(edition.id)) return;
      // The library's upkeep fetches whatever is shown but absent, once Home is up.
      return void store.dispatch(firstEditionAwaited(edition.id));
    }
    show(BUNDLED_EDITION.id);
  }

  choose();
  onChange(store, ({ catalog }) => catalog.seen, choose);
  onChange(store, ({ translations }) => translations.installed, choose);
}
