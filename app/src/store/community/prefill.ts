import type { PostContent } from '@core/community';
import { isValidRef, type AyahRange } from '@core/reference';
import { rangeToShare, recitersOf, type ComposeSource } from '@/community/draft';
import type { RootState } from '..';
import { selectOwnPending } from '../account';
import { selectServed } from '../catalog';
import { selectPlaybackConfig } from '../playback/selectors';

export function selectPrefill(
  state: RootState,
  { surah = 0, ayah = 0, refusedId }: ComposeSource = {},
): Partial<PostContent> & { clippedFrom?: AyahRange | null } {
  const refused = selectOwnPending(state).find(({ content }) => content.id === refusedId);
  if (refused) return refused.content;
  const { reciter, range } = selectPlaybackConfig(state);
  const playing = state.nowPlaying.step?.ref ?? range?.from;
  const shared = isValidRef({ surah, ayah }) ? { surah, ayah } : playing;
  const ayahs = shared && rangeToShare(shared, range);
  const able = recitersOf(selectServed(state).reciters, ayahs ?? {});
  return { ...ayahs, reciterId: (able.find(({ id }) => id === reciter?.id) ?? able[0])?.id };
}
