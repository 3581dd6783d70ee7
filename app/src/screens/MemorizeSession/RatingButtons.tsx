import { useRef } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorNote } from '@/components/ErrorNote';
import { ButtonRow } from '@/components/study/ButtonRow';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { formatDate } from '@/messages/format';
import { studyApi } from '@/store/study';
import type { Item } from '@/study/items';
import { isDue, reschedule, type Rating, type Schedule } from '@/study/schedule';
import { useSettled } from './useSettled';

interface Props {
  item: Item;
  onRated(schedule: Schedule): void;
}

/** What a rating would do to an ayah that is not due. */
export function EarlyRatingNote({ item }: { item: Item }) {
  const now = Date.now();
  if (item.lastResult === 'new' || isDue(item, now)) return null;
  const dateAfter = (rating: Rating) => formatDate(reschedule(item, rating, now).dueAt);
  return (
    <AppText aria-live="polite" variant="caption" style={{ textAlign: 'center' }}>
      {t('study.earlyRating', {
        due: formatDate(item.dueAt),
        recalled: dateAfter('recalled'),
        forgot: dateAfter('forgot'),
      })}
    </AppText>
  );
}

export function RatingButtons({ item, onRated }: Props) {
  const settled = useSettled();
  const [saveRating, { isLoading, isSuccess, error }] = studyApi.useRateMutation();
  // A second tap can come before the buttons are drawn as disabled.
  const saving = useRef(false);

  async function rate(rating: Rating): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    const { data: schedule } = await saveRating({ item, rating });
    if (schedule) onRated(schedule);
    else saving.current = false;
  }
  const button = (rating: Rating) => ({
    label: t(`study.ratings.${rating}`),
    disabled: isLoading || isSuccess || !settled,
    onPress: () => rate(rating),
  });
  return (
    <>
      <ErrorNote message={error && describeFailure(error)} />
      <ButtonRow>
        <Button {...button('forgot')} />
        <Button kind="primary" {...button('recalled')} />
      </ButtonRow>
    </>
  );
}

export function UnratedButtons({ onNext, onRateEarly }: { onNext(): void; onRateEarly?(): void }) {
  const disabled = !useSettled();
  return (
    <ButtonRow>
      {onRateEarly && (
        <Button label={t('study.rateEarly')} disabled={disabled} onPress={onRateEarly} />
      )}
      <Button kind="primary" label={t('study.next')} disabled={disabled} onPress={onNext} />
    </ButtonRow>
  );
}
