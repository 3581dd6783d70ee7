// How often an ayah or a loop may be played.
import { t } from '@/messages';
import { formatNumber } from '@/messages/format';
import { MAX_REPEATS, REPEAT_FOREVER } from '@/playback/options';

export const countChoices = () => [
  ...Array.from({ length: MAX_REPEATS }, (_, index) => ({
    value: index + 1,
    label: formatNumber(index + 1),
  })),
  { value: REPEAT_FOREVER, label: t('player.infinite') },
];

export const describeCount = (count: number) =>
  count === 1 ? t('player.once') : t('player.times', { count });
