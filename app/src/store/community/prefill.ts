import type { PostContent } from '@core/community';
import { isValidRef, type AyahRange } from '@core/reference';
import { rangeToShare } from '@/community/draft';
import type { RootState } from '..';
import { selectOwnPending } from '../account';
import { selectPlaybackConfig } from '../playback/selectors';

/** What Compose was opened for: an ayah, a refused post to edit, or else whatever is playing. */
export interface ComposeSource {
  surah?: number;
  ayah?: number;
  refusedId?: string;
}

export function selectPrefill(
  state: RootState,
  { surah = 0, ayah = 0, refusedId }: ComposeSource = {},
): Partial<PostContent> & { clippedFrom?: AyahRange | null } {
  const refused = selectOwnPending(state).find(({ content }) => content.id === refusedId);
  if (refused) return refused.content;
  const { reciter, range } = selectPlaybackConfig(state);
  const playing = state.nowPlaying.step?.ref ?? range?.from;
  const shared = isValidRef({ surah, ayah }) ? { surah, ayah } : playing;
  return { reciterId: reciter?.id, ...(shared && rangeToShare(shared, range)) };
}
