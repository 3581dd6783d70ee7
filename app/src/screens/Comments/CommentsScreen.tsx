import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { newCommentSchema } from '@core/communitySchemas';
import { messageOf } from '@/community/Failure';
import { FormField } from '@/components/community/FormField';
import { MemberScreen } from '@/components/community/MemberScreen';
import { DiscardGuard } from '@/components/DiscardGuard';
import { IconButton } from '@/components/IconButton';
import type { ScreenProps } from '@/navigation/routes';
import { communityApi } from '@/store/community';
import { space } from '@/theme/metrics';
import { Thread } from './Thread';

export function CommentsScreen({ route }: ScreenProps<'Comments'>) {
  const { postId } = route.params;
  const [comment] = communityApi.useCommentMutation();
  const { control, handleSubmit, getValues, reset, setError, formState } = useForm({
    defaultValues: { body: '' },
    resolver: standardSchemaResolver(newCommentSchema),
  });
  const { isDirty, isSubmitting } = formState;
  const send = handleSubmit(async ({ body }) => {
    const typed = getValues('body');
    const { error } = await comment({ postId, body });
    if (error) setError('body', { message: messageOf(error) });
    // Whatever was typed while it was on its way stays in the field.
    else if (getValues('body') === typed) reset();
  });
  const submit = () => isSubmitting || send();
  return (
    <MemberScreen title="Comments">
      {({ uid }) => (
        <>
          <Thread postId={postId} viewerUid={uid} />
          <FormField
            hideLabel
            control={control}
            name="body"
            label="Comment"
            placeholder="Write a comment"
            returnKeyType="send"
            onSubmitEditing={submit}
            trailing={
              <IconButton icon="send" label="Send" disabled={isSubmitting} onPress={submit} />
            }
            style={styles.field}
          />
          <DiscardGuard unsaved={isDirty} />
        </>
      )}
    </MemberScreen>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: space.m, marginVertical: space.s } });
