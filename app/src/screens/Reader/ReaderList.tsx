// The list under both layouts: it opens at a row, and gives itself to the Follower.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AyahRef } from '@core/reference';
import { useScrollKeys } from '@/components/scrollKeys';
import type { Follower } from './following/Follower';
import { useViewport } from './following/useViewport';
import type { Viewport } from './following/Viewport';
import { SurahEnd } from './SurahEnd';
import type { ReaderContent } from './useReaderContent';

/** What both layouts are given. One that must start elsewhere is mounted anew. */
export interface LayoutProps {
  content: ReaderContent;
  /** The ayah to stand at the top. */
  start: number;
  follower: Follower;
  onOpen(ref: AyahRef): void;
}

/** The part of a Viewport that depends on what the rows are. */
export type RowFinder = Pick<Viewport, 'topAyah' | 'focusOf' | 'jumpTo'>;

type RowProps<Row> = Pick<
  FlashListProps<Row>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType'
>;

interface Props<Row> extends LayoutProps, RowProps<Row> {
  startIndex: number;
  findRows(list: FlashListRef<Row>): RowFinder;
}

const DRAW_DISTANCE = 500;
/** For 100 ms after it is laid out, the list undoes any scroll away from its opening row. */
const OPENING_MS = 150;

export function ReaderList<Row>(props: Props<Row>) {
  const { content, start, follower, onOpen, startIndex, findRows, ...rowProps } = props;
  const { surah } = content.opened;
  const listRef = useRef<FlashListRef<Row>>(null);
  const [laidOut, setLaidOut] = useState(false);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const { gestureProps, scrollProps } = useViewport(follower, viewport);
  useScrollKeys(() => follower.pushed());
  const footer = useMemo(
    () => <SurahEnd surah={surah} tall={start > 1} onOpen={onOpen} />,
    [surah, start, onOpen],
  );

  const attach = useEffectEvent(() => {
    const list = listRef.current!;
    setViewport({
      surah,
      visible: () => ({
        top: list.getAbsoluteLastScrollOffset(),
        height: list.getWindowSize().height,
      }),
      scrollTo: (offset, animated) => list.scrollToOffset({ offset, animated }),
      ...findRows(list),
    });
  });
  useEffect(() => {
    if (!laidOut) return;
    const timer = setTimeout(() => attach(), OPENING_MS);
    return () => clearTimeout(timer);
  }, [laidOut]);

  return (
    <View style={styles.fill} {...gestureProps}>
      <FlashList
        ref={listRef}
        testID="ayah-list"
        {...rowProps}
        // Rows beyond the screen wait until those on it have been painted.
        drawDistance={laidOut ? DRAW_DISTANCE : 0}
        initialScrollIndex={start > 1 ? startIndex : undefined}
        ListFooterComponent={footer}
        onLoad={() => setTimeout(() => setLaidOut(true))}
        {...scrollProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
