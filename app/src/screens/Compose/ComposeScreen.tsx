import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { LIMITS } from '@core/community';
import { formatRange } from '@core/reference';
import { draftSchema, toDraft } from '@/community/draft';
import { WILL_RETRY } from '@/community/outbox';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormField } from '@/components/community/FormField';
import { MemberScreen } from '@/components/community/MemberScreen';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNote } from '@/components/ErrorNote';
import { showToast } from '@/components/Toasts';
import { newUuid } from '@/device/newUuid';
import type { ScreenProps } from '@/navigation/routes';
import { store } from '@/store';
import { postUnqueued } from '@/store/account';
import { share } from '@/store/community';
import { selectPrefill } from '@/store/community/prefill';
import { useAppDispatch } from '@/store/hooks';
import { PassageFields } from './PassageFields';

export function ComposeScreen({ route: { params } }: ScreenProps<'Compose'>) {
  const dispatch = useAppDispatch();
  // Read once: playback moves on while the member writes.
  const [prefill] = useState(() => selectPrefill(store.getState(), params));
  const [id] = useState(newUuid);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { ...toDraft(prefill), id },
    resolver: standardSchemaResolver(draftSchema),
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = formState;

  const post = handleSubmit(async (content) => {
    const pending = await share(content);
    if (pending?.refusal) {
      // The form still holds the text.
      dispatch(postUnqueued(content.id));
      return setError('root', { message: pending.refusal });
    }
    if (params?.refusedId) dispatch(postUnqueued(params.refusedId));
    showToast(pending ? WILL_RETRY : 'Posted');
  });

  return (
    <>
      <MemberScreen scroll title="Share">
        {() => (
          <>
            <PassageFields control={control} />
            {prefill.clippedFrom && (
              <AppText variant="caption">
                Your loop {formatRange(prefill.clippedFrom)} was shortened: a post holds up to{' '}
                {LIMITS.ayahsPerPost} ayahs of one surah.
              </AppText>
            )}
            <FormField
              multiline
              control={control}
              name="caption"
              label="Caption"
              limit={LIMITS.caption}
            />
            <ErrorNote message={errors.root?.message} />
            <Button kind="primary" label="Post" busy={isSubmitting} onPress={() => post()} />
          </>
        )}
      </MemberScreen>
      <DiscardGuard unsaved={isDirty && !isSubmitting} done={isSubmitSuccessful} />
    </>
  );
}
