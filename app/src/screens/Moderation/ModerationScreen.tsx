import { useState } from 'react';
import { MemberScreen } from '@/components/community/MemberScreen';
import { useRefresh } from '@/components/community/useRefresh';
import { FolderTabs } from '@/components/FolderTabs';
import { IconButton } from '@/components/IconButton';
import { t } from '@/messages';
import { CommentQueue } from './CommentQueue';
import { PostQueue } from './PostQueue';
import { SuspendedList } from './SuspendedList';

const LISTS = { posts: PostQueue, comments: CommentQueue, suspended: SuspendedList };

type ListName = keyof typeof LISTS;

export function ModerationScreen() {
  const refresh = useRefresh();
  const [shown, setShown] = useState<ListName>('posts');
  const List = LISTS[shown];
  return (
    <MemberScreen
      title={t('community.moderationQueue')}
      actions={<IconButton icon="refresh" label={t('community.refresh')} onPress={refresh} />}
      above={
        <FolderTabs
          tabs={Object.keys(LISTS) as ListName[]}
          labelOf={(name) => t(`community.queues.${name}`)}
          active={shown}
          onChange={setShown}
        />
      }
    >
      {() => <List />}
    </MemberScreen>
  );
}
