import { openDatabase } from '@/device/database';
import { logged } from '@/failures/log';
import { TRANSLATION_MIGRATIONS, translationTables } from './translationsTables';

export interface OpenOptions {
  /** A refusal is slow to come, so repeat the last one while trying again unseen. */
  hurry?: boolean;
}

let opening: Promise<ReturnType<typeof translationTables>> | undefined;
let refusal: unknown;

async function open() {
  try {
    const database = await openDatabase('translations.db', TRANSLATION_MIGRATIONS);
    refusal = undefined;
    return translationTables(database);
  } catch (error) {
    opening = undefined;
    refusal = error;
    throw error;
  }
}

/** Opens the file once. After a refusal, the next call tries again. */
export function openTables({ hurry }: OpenOptions = {}) {
  opening ??= open();
  if (!hurry || !refusal) return opening;
  opening.catch(logged('opening the translations'));
  return Promise.reject(refusal);
}
