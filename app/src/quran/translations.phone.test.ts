import { openDatabase } from '@/device/database';
import { sampleEdition, sampleEditionText } from '@/downloads/testing/samples';
import { CodedError } from '@/failures/Failure';
import { describeFailure } from '@/messages/describeFailure';
import {
  BUNDLED_EDITION,
  loadTranslations,
  openTranslationTables,
  readEditionText,
} from './translations';

jest.mock('@/device/database', () => ({
  openDatabase: jest.fn(require('@/device/database/testing').openDatabase),
}));

const urdu = sampleEdition();
const newerEnglish = { ...BUNDLED_EDITION, version: 2 };
const firstTexts = ({ translations }) => translations.map(({ texts }) => texts[0]);
const BASMALA = expect.stringMatching(/^In the name of Allah/);

test('the bundled text needs no database', async () => {
  expect(firstTexts(await loadTranslations([BUNDLED_EDITION], 1))).toEqual([BASMALA]);
  expect(await readEditionText(BUNDLED_EDITION)).toHaveLength(6236);
  expect(openDatabase).not.toHaveBeenCalled();
});

test('when the database is refused, English still reads and the cause is given', async () => {
  jest.mocked(openDatabase).mockRejectedValueOnce(new CodedError('dataInOtherTab'));
  const loaded = await loadTranslations([urdu, newerEnglish], 1);
  expect(firstTexts(loaded)).toEqual([BASMALA]);
  expect(describeFailure(loaded.problem)).toContain('another tab');
});

test('an edition is replaced whole or not at all, and keeps its empty ayahs in place', async () => {
  const tables = await openTranslationTables();
  const first = sampleEditionText(urdu).ayahs.with(1, '');
  await tables.replace(urdu.id, first);
  const second = sampleEditionText({ ...urdu, version: 2 }).ayahs;
  await expect(tables.replace(urdu.id, second.with(6235, null))).rejects.toThrow('NOT NULL');
  expect(await readEditionText(urdu)).toEqual(first);
  await tables.replace(urdu.id, second);
  expect(await readEditionText(urdu)).toEqual(second);

  await tables.remove(urdu.id);
  expect(describeFailure((await loadTranslations([urdu], 1)).problem)).toContain(
    'Sample is missing',
  );
});
