// A surah as flowing text, one paragraph for each page.
import { memo, useCallback, useMemo, useState } from 'react';
import { ReaderList, type LayoutProps } from '../ReaderList';
import { flowingViewport } from './flowingViewport';
import type { Placed } from './Paragraph/ParagraphProps';
import { PassageRow } from './PassageRow';
import { indexOfAyah, passagesOf, type Passage } from './passages';

interface Props extends LayoutProps {
  /** The ayah whose translation was asked for by a tap. */
  chosen: number | null;
  onChoose(ayah: number): void;
}

const passageKey = ({ ayahs }: Passage) => String(ayahs[0].ayah);

export const FlowingText = memo(function FlowingText({ chosen, onChoose, ...props }: Props) {
  const { content, start } = props;
  const passages = useMemo(() => passagesOf(content.ayahs, start), [content.ayahs, start]);
  const [places] = useState(() => new Map<Passage, Placed>());
  const renderPassage = useCallback(
    ({ item }: { item: Passage }) => (
      <PassageRow
        passage={item}
        places={places}
        chosen={item.ayahs.some(({ ayah }) => ayah === chosen) ? chosen : null}
        onChoose={onChoose}
      />
    ),
    [places, chosen, onChoose],
  );
  return (
    <ReaderList
      {...props}
      data={passages}
      renderItem={renderPassage}
      keyExtractor={passageKey}
      startIndex={indexOfAyah(passages, start)}
      findRows={(list) => flowingViewport(list, passages, places)}
    />
  );
});
