import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { newCommentSchema, type NewComment } from '@core/communitySchemas';
import { worded } from '@/community/worded';
import { MemberScreen } from '@/components/community/MemberScreen';
import { withOwnDraft } from '@/components/community/withOwnDraft';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNote } from '@/components/ErrorNote';
import { FormField } from '@/components/form/FormField';
import { useAppForm } from '@/components/form/useAppForm';
import { IconButton } from '@/components/IconButton';
import { newUuid } from '@/device/newUuid';
import { t } from '@/messages';
import type { ScreenProps } from '@/navigation/routes';
import { communityApi } from '@/store/community';
import { space } from '@/theme/metrics';
import { Thread } from './Thread';

export const CommentsScreen = withOwnDraft(function CommentsScreen({
  route,
}: ScreenProps<'Comments'>) {
  const { postId } = route.params;
  const [comment] = communityApi.useCommentMutation();
  // The same text keeps its id until it is answered, so that sending it again cannot double it.
  const unanswered = useRef<NewComment>(undefined);
  const { control, getValues, resetField, submit, busy, unsaved, error } = useAppForm({
    defaultValues: { body: '' },
    schema: worded(newCommentSchema),
    async onSubmit({ body }): Promise<void> {
      const typed = getValues('body');
      if (unanswered.current?.body !== body) unanswered.current = { body, id: newUuid() };
      await comment({ postId, ...unanswered.current })
        .unwrap()
        .catch((failure) => {
          if (failure.code === 'no_such_comment') unanswered.current = undefined;
          throw failure;
        });
      unanswered.current = undefined;
      // Whatever was typed while it was on its way stays in the field.
      if (getValues('body') === typed) resetField('body');
    },
  });
  return (
    <MemberScreen title={t('community.comments')}>
      {(member) => (
        <>
          <Thread postId={postId} viewer={member} />
          <ErrorNote message={error} />
          <FormField
            hideLabel
            control={control}
            name="body"
            label={t('community.comment')}
            placeholder={t('community.writeComment')}
            returnKeyType="send"
            onSubmitEditing={submit}
            trailing={
              <IconButton
                icon="send"
                label={t('community.send')}
                disabled={busy}
                onPress={submit}
              />
            }
            style={styles.field}
          />
          <DiscardGuard unsaved={unsaved} />
        </>
      )}
    </MemberScreen>
  );
});

const styles = StyleSheet.create({ field: { marginHorizontal: space.m, marginVertical: space.s } });
