// Holds each language's file against English.
import { describe, expect, test } from 'vitest';
import { flatten, readCatalogues } from '../../../tools/text/languageAssets';
import { en } from './en';

const ENGLISH = flatten(en);
const PLURAL = /_(zero|one|two|few|many|other)$/;
/** These forms may say their number in words. */
const MAY_SPELL_COUNT = /_(one|two)$/;

const placeholdersIn = (message) => message.match(/\{\{\w+(, number)?\}\}/g) ?? [];
const nameOf = (placeholder) => /\w+/.exec(placeholder)[0];

function keysFor(code) {
  const forms = new Intl.PluralRules(code).resolvedOptions().pluralCategories;
  const keys = Object.keys(ENGLISH).flatMap((key) =>
    PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
  );
  return [...new Set(keys)].sort();
}

function faultsIn(key, message) {
  const wanted = placeholdersIn(ENGLISH[key] ?? ENGLISH[key.replace(PLURAL, '_other')] ?? '');
  const offered = placeholdersIn(ENGLISH[key.replace(PLURAL, '_other')] ?? '').map(nameOf);
  const used = placeholdersIn(message);
  const isMissing = (one) =>
    !used.includes(one) &&
    !used.includes(`{{${nameOf(one)}, number}}`) &&
    !(nameOf(one) === 'count' && MAY_SPELL_COUNT.test(key));
  const rest = used.reduce((text, one) => text.replace(one, ''), message);
  return [
    ...wanted.filter(isMissing).map((one) => `lacks ${one}`),
    ...used.filter((one) => !offered.includes(nameOf(one))).map((one) => `is not given ${one}`),
    ...(/[{}]/.test(rest) ? ['has a broken placeholder'] : []),
    ...(message.trim() === '' ? ['is empty'] : []),
  ].map((fault) => `${key} ${fault}`);
}

test.each([
  ['study.openAyah', 'Ouvrir', 'lacks {{ayah}}'],
  ['study.openAyah', 'Ouvrir {{ayah}} {{verset}}', 'is not given {{verset}}'],
  ['study.openAyah', 'Ouvrir {{ayah}} {ayah}}', 'has a broken placeholder'],
  ['library.surahs_many', '{{count}} sourates', 'lacks {{count, number}}'],
  ['common.back', ' ', 'is empty'],
])('%s as "%s" %s', (key, message, fault) => {
  expect(faultsIn(key, message)).toEqual([`${key} ${fault}`]);
});

describe.each(readCatalogues())('$code', ({ code, catalogue: { names, ...catalogue } }) => {
  const messages = flatten(catalogue);

  test('has every message, in each of its plural forms, and no other', () => {
    expect(Object.keys(messages).sort()).toEqual(keysFor(code));
  });

  test('fills the same placeholders as English', () => {
    expect(Object.entries(messages).flatMap(([key, text]) => faultsIn(key, text))).toEqual([]);
  });

  test('says how it is written', () => {
    expect(['ltr', 'rtl']).toContain(catalogue.common.direction);
    expect(new Intl.Locale(catalogue.common.formatLocale).language).toBe(code);
  });
});
