// The member's posts that the server does not have: those waiting to be sent, and those refused.
import { useNavigation } from '@react-navigation/native';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { postWithdrawn, selectOwnPending } from '@/store/account';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { AppText } from '../AppText';
import { AyahBar } from '../AyahBar';
import { ErrorNote } from '../ErrorNote';
import { IconButton } from '../IconButton';
import { Card } from './Card';
import { DeleteButton } from './DeleteButton';
import { PostBody } from './PostBody';

export function PendingPosts() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const sharingId = useAppSelector(({ account }) => account.sharingId);
  return useAppSelector(selectOwnPending).map(({ content, refusal }) => (
    <Card key={content.id} testID="pending-post">
      {content.id !== sharingId && (
        <ErrorNote message={refusal ? describeFailure(refusal) : t('community.willRetry')} />
      )}
      <PostBody post={content} />
      <AyahBar
        aside={
          <AppText variant="label">
            {refusal ? t('community.notPosted') : t('community.pending')}
          </AppText>
        }
      >
        {refusal && (
          <IconButton
            icon="create-outline"
            label={t('community.editPost')}
            onPress={() => navigation.navigate('Compose', { refusedId: content.id })}
          />
        )}
        <DeleteButton what="post" onDelete={() => dispatch(postWithdrawn(content.id))} />
      </AyahBar>
    </Card>
  ));
}
