import { useState } from 'react';
import { LIMITS } from '@core/community';
import { draftSchema, recitersOf, toDraft } from '@/community/draft';
import { worded } from '@/community/worded';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MemberScreen } from '@/components/community/MemberScreen';
import { withOwnDraft } from '@/components/community/withOwnDraft';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNote } from '@/components/ErrorNote';
import { FormField } from '@/components/form/FormField';
import { useAppForm } from '@/components/form/useAppForm';
import { showToast } from '@/components/Toasts';
import { newUuid } from '@/device/newUuid';
import { CodedError } from '@/failures/Failure';
import { t } from '@/messages';
import { showRange } from '@/messages/places';
import type { ScreenProps } from '@/navigation/routes';
import { postUnqueued } from '@/store/account';
import { selectServed } from '@/store/catalog';
import { selectPrefill } from '@/store/community/prefill';
import { useAppStore, useServices } from '@/store/hooks';
import { PassageFields } from './PassageFields';

export const ComposeScreen = withOwnDraft(function ComposeScreen({
  route: { params },
}: ScreenProps<'Compose'>) {
  const { dispatch, getState } = useAppStore();
  const { community } = useServices();
  // Read once: playback moves on while the member writes.
  const [prefill] = useState(() => selectPrefill(getState(), params));
  const [id] = useState(newUuid);
  const { control, submit, busy, done, unsaved, error } = useAppForm({
    defaultValues: { ...toDraft(prefill), id },
    schema: worded(draftSchema),
    async onSubmit(content) {
      const able = recitersOf(selectServed(getState()).reciters, content);
      if (content.reciterId && !able.some(({ id }) => id === content.reciterId)) {
        throw new CodedError('reciterLacksAyahs', { field: 'reciterId' });
      }
      const pending = await (await community()).share(content);
      if (pending?.refusal) {
        // The form still holds the text.
        dispatch(postUnqueued(content.id));
        throw pending.refusal;
      }
      if (params?.refusedId) dispatch(postUnqueued(params.refusedId));
      showToast(pending ? t('community.willRetry') : t('community.posted'));
    },
  });

  return (
    <>
      <MemberScreen scroll title={t('community.share')}>
        {() => (
          <>
            <PassageFields control={control} />
            {prefill.clippedFrom && (
              <AppText variant="caption">
                {t('community.loopShortened', {
                  range: showRange(prefill.clippedFrom),
                  max: LIMITS.ayahsPerPost,
                })}
              </AppText>
            )}
            <FormField
              multiline
              control={control}
              name="caption"
              label={t('community.caption')}
              limit={LIMITS.caption}
            />
            <ErrorNote message={error} />
            <Button kind="primary" label={t('community.post')} busy={busy} onPress={submit} />
          </>
        )}
      </MemberScreen>
      <DiscardGuard unsaved={unsaved && !busy} done={done} />
    </>
  );
});
