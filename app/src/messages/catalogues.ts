// The languages on offer. English is part of the code, and each other one an asset read on demand.
import { readTextAsset } from '@/device/assets';
import { i18n } from '.';
import { LANGUAGE_ASSETS } from '../../assets/generated/languageAssets';
import { en } from './en';
import { baseLanguage } from './language';

export const LANGUAGES = [{ code: 'en', name: en.common.languageName }, ...LANGUAGE_ASSETS];

/** The first of the wanted languages that the interface has. */
export const bestLanguage = (wanted: readonly string[]) =>
  wanted.map(baseLanguage).find((base) => LANGUAGES.some(({ code }) => code === base)) ?? 'en';

export async function loadCatalogue(code: string): Promise<void> {
  const asset = LANGUAGE_ASSETS.find((one) => one.code === code)?.asset;
  if (asset === undefined || i18n.hasResourceBundle(code, 'translation')) return;
  i18n.addResourceBundle(code, 'translation', JSON.parse(await readTextAsset(asset)));
}
