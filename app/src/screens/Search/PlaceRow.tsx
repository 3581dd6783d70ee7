// A place that was typed, as a star-numbered row like those of Home's lists.
import type { Place } from '@core/places';
import { nameRef } from '@core/reference';
import { meaningOf } from '@core/surahNames';
import { getSurah } from '@core/surahs';
import { ArabicTitle } from '@/components/ArabicTitle';
import { RuledRow } from '@/components/RuledRow';
import { StarNumber } from '@/components/StarNumber';
import { t } from '@/messages';

interface Props {
  place: Place;
  onPress(): void;
}

function wordsFor({ kind, number, opens }: Place) {
  if (kind === 'juz') return { title: t('home.juz', { number }), detail: nameRef(opens) };
  if (kind === 'page') return { title: t('search.page', { number }), detail: nameRef(opens) };
  const title = kind === 'ayah' ? nameRef(opens) : getSurah(number).nameTranslit;
  return { title, detail: meaningOf(number) };
}

export function PlaceRow({ place, onPress }: Props) {
  const { surah, ayah } = place.opens;
  return (
    <RuledRow
      testID={`place-${surah}-${ayah}`}
      {...wordsFor(place)}
      leading={<StarNumber number={place.number} />}
      trailing={<ArabicTitle size={23}>{getSurah(surah).nameArabic}</ArabicTitle>}
      onPress={onPress}
    />
  );
}
