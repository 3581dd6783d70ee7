import { StyleSheet } from 'react-native';
import { newCommentSchema } from '@core/communitySchemas';
import { worded } from '@/community/worded';
import { MemberScreen } from '@/components/community/MemberScreen';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNote } from '@/components/ErrorNote';
import { FormField } from '@/components/form/FormField';
import { useAppForm } from '@/components/form/useAppForm';
import { IconButton } from '@/components/IconButton';
import { t } from '@/messages';
import type { ScreenProps } from '@/navigation/routes';
import { communityApi } from '@/store/community';
import { space } from '@/theme/metrics';
import { Thread } from './Thread';

export function CommentsScreen({ route }: ScreenProps<'Comments'>) {
  const { postId } = route.params;
  const [comment] = communityApi.useCommentMutation();
  const { control, getValues, resetField, submit, busy, unsaved, error } = useAppForm({
    defaultValues: { body: '' },
    schema: worded(newCommentSchema),
    async onSubmit({ body }): Promise<void> {
      const typed = getValues('body');
      await comment({ postId, body }).unwrap();
      // Whatever was typed while it was on its way stays in the field.
      if (getValues('body') === typed) resetField('body');
    },
  });
  return (
    <MemberScreen title={t('community.comments')}>
      {({ uid }) => (
        <>
          <Thread postId={postId} viewerUid={uid} />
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
}

const styles = StyleSheet.create({ field: { marginHorizontal: space.m, marginVertical: space.s } });
