// A place that was typed, as a star-numbered row like those of Home's lists.
import type { Place } from '@core/places';
import { meaningOf } from '@core/surahNames';
import { getSurah } from '@core/surahs';
import { ArabicTitle } from '@/components/ArabicTitle';
import { RuledRow } from '@/components/RuledRow';
import { StarNumber } from '@/components/StarNumber';
import { t } from '@/messages';
import { isRightToLeft, shownLanguage } from '@/messages/language';
import { nameRef, surahName } from '@/messages/places';

interface Props {
  place: Place;
  onPress(): void;
}

function wordsFor({ kind, number, opens }: Place) {
  if (kind === 'juz') return { title: t('home.juz', { number }), detail: nameRef(opens) };
  if (kind === 'page') return { title: t('search.page', { number }), detail: nameRef(opens) };
  const title = kind === 'ayah' ? nameRef(opens) : surahName(number);
  // The names' meanings are known only in English.
  if (shownLanguage().code === 'en') return { title, detail: meaningOf(number) };
  const { revelation, ayahCount } = getSurah(number);
  return { title, detail: t(`home.${revelation}`, { count: ayahCount }) };
}

export function PlaceRow({ place, onPress }: Props) {
  const { surah, ayah } = place.opens;
  return (
    <RuledRow
      testID={`place-${surah}-${ayah}`}
      {...wordsFor(place)}
      leading={<StarNumber number={place.number} />}
      trailing={
        !isRightToLeft() && <ArabicTitle size={23}>{getSurah(surah).nameArabic}</ArabicTitle>
      }
      onPress={onPress}
    />
  );
}
