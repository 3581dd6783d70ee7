// A surah as cards, one for each ayah.
import { memo, useCallback, useMemo, useRef } from 'react';
import type { Text } from 'react-native';
import { hasBasmalaHeader } from '@core/surahs';
import { BasmalaRow } from '../BasmalaRow';
import { ReaderList, type LayoutProps } from '../ReaderList';
import { AyahRow } from './AyahRow';
import { cardsViewport, type Card } from './cardsViewport';

const cardKey = (card: Card) => (card === 'basmala' ? card : String(card.ayah));
const cardType = (card: Card) => typeof card;

export const CardList = memo(function CardList(props: LayoutProps) {
  const { opened, ayahs, translations } = props.content;
  const { surah } = opened;
  const cards = useMemo<Card[]>(
    () => (hasBasmalaHeader(surah) ? ['basmala', ...ayahs] : ayahs),
    [surah, ayahs],
  );
  const arabicRef = useRef<Text>(null);
  const renderCard = useCallback(
    ({ item }: { item: Card }) =>
      item === 'basmala' ? (
        <BasmalaRow surah={surah} />
      ) : (
        <AyahRow ayah={item} translations={translations} arabicRef={arabicRef} />
      ),
    [surah, translations],
  );
  return (
    <ReaderList
      {...props}
      data={cards}
      renderItem={renderCard}
      keyExtractor={cardKey}
      getItemType={cardType}
      startIndex={cards.indexOf(ayahs[props.start - 1]!)}
      findRows={(list) => cardsViewport(list, cards, arabicRef)}
    />
  );
});
