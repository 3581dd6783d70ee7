import { openDatabase } from '@/device/database';
import { TRANSLATION_MIGRATIONS, translationTables } from './translationsTables';

let opening: Promise<ReturnType<typeof translationTables>> | undefined;

/** Opens the file once. After a refusal, the next call tries again. */
export function openTables() {
  opening ??= openDatabase('translations.db', TRANSLATION_MIGRATIONS).then(
    translationTables,
    (error: unknown) => {
      opening = undefined;
      throw error;
    },
  );
  return opening;
}
