// One page's ayahs, under its rule, with their bookmarks and notes marked in the margin.
import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasBasmalaHeader } from '@core/surahs';
import { column, space } from '@/theme/metrics';
import { BasmalaRow } from '../BasmalaRow';
import { MarginMarks } from './MarginMarks';
import { PageRule } from './PageRule';
import { Paragraph } from './Paragraph';
import type { ParagraphProps, Placed } from './Paragraph/ParagraphProps';
import type { Passage } from './passages';

interface Props extends Pick<ParagraphProps, 'chosen' | 'onChoose'> {
  passage: Passage;
  places: Map<Passage, Placed>;
}

export const PassageRow = memo(function PassageRow({ passage, places, ...choice }: Props) {
  const { ayahs, ruled, opensJuz } = passage;
  const [{ surah, ayah, page, juz }] = ayahs;
  const [, setLastPlaced] = useState<Placed>();
  const onPlaced = useCallback(
    (placed: Placed) => {
      places.set(passage, placed);
      setLastPlaced(placed);
    },
    [places, passage],
  );
  const placed = places.get(passage);
  return (
    <View testID={`page-${page}`} style={column}>
      {ruled && <PageRule page={page} juz={opensJuz ? juz : undefined} />}
      {ayah === 1 && hasBasmalaHeader(surah) && <BasmalaRow surah={surah} />}
      <View style={styles.text}>
        <Paragraph ayahs={ayahs} onPlaced={onPlaced} {...choice} />
        {placed && <MarginMarks ayahs={ayahs} runs={placed.runs} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ text: { paddingHorizontal: space.m } });
