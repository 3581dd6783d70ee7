// Chooses what a plan starts as: a whole surah, or a juz.
import { useState } from 'react';
import { findPlaces } from '@core/places';
import { previousRef, wholeSurah, type AyahRange } from '@core/reference';
import { JUZS, SURAHS } from '@core/surahs';
import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { RuledRow } from '@/components/RuledRow';
import { StarNumber } from '@/components/StarNumber';
import { TextField } from '@/components/TextField';
import { t } from '@/messages';
import { surahName } from '@/messages/places';

export interface Portion {
  name: string;
  number: number;
  range: AyahRange;
}

const surahPortion = (number: number): Portion => ({
  name: surahName(number),
  number,
  range: wholeSurah(number),
});

function juzPortion(number: number): Portion {
  const [from, next] = JUZS.slice(number - 1, number + 1).map((juz) => ({
    surah: juz.startSurah,
    ayah: juz.startAyah,
  }));
  const to = next ? previousRef(next)! : wholeSurah(SURAHS.length).to;
  return { name: t('study.juz', { juz: number }), number, range: { from: from!, to } };
}

const portionsFor = (typed: string): Portion[] =>
  typed.trim()
    ? findPlaces(typed).map(({ kind, number, opens }) =>
        kind === 'juz' ? juzPortion(number) : surahPortion(opens.surah),
      )
    : [...SURAHS.map((_, at) => surahPortion(at + 1)), ...JUZS.map((_, at) => juzPortion(at + 1))];

export function SurahDialog({
  onChoose,
  onClose,
}: {
  onChoose(portion: Portion): void;
  onClose(): void;
}) {
  const [typed, setTyped] = useState('');
  const portions = portionsFor(typed);
  return (
    <Dialog title={t('study.surah')} closeLabel={t('common.cancel')} onClose={onClose}>
      <TextField
        label={t('study.findSurah')}
        value={typed}
        autoCorrect={false}
        onChangeText={setTyped}
        onSubmitEditing={() => typed.trim() && portions[0] && onChoose(portions[0])}
      />
      {portions.length === 0 && <AppText>{t('study.noSuchSurah')}</AppText>}
      {portions.map((portion) => (
        <RuledRow
          key={portion.name}
          title={portion.name}
          leading={<StarNumber number={portion.number} />}
          onPress={() => onChoose(portion)}
        />
      ))}
    </Dialog>
  );
}
