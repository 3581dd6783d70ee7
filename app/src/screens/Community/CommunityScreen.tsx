import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { MemberScreen } from '@/components/community/MemberScreen';
import { PendingPosts } from '@/components/community/PendingPosts';
import { PostList } from '@/components/community/PostList';
import { FolderTabs } from '@/components/FolderTabs';
import { IconButton } from '@/components/IconButton';
import { t } from '@/messages';
import { selectMember } from '@/store/account';
import { feedList } from '@/store/community';
import { useAppSelector } from '@/store/hooks';
import { FeedActions } from './FeedActions';

const FEEDS = { Following: feedList('following'), Discover: feedList('discover') };

type FeedName = keyof typeof FEEDS;

export function CommunityScreen() {
  const navigation = useNavigation();
  const uid = useAppSelector(selectMember)?.uid;
  const [shown, setShown] = useState<FeedName>('Following');
  return (
    <MemberScreen
      title={t('common.tabs.Community')}
      back={false}
      above={
        <FolderTabs
          tabs={Object.keys(FEEDS) as FeedName[]}
          labelOf={(feed) => t(`community.feeds.${feed}`)}
          active={shown}
          onChange={setShown}
        />
      }
      actions={
        uid && (
          <IconButton
            icon="person-circle-outline"
            size={30}
            label={t('community.myProfile')}
            onPress={() => navigation.navigate('Profile', { uid })}
          />
        )
      }
    >
      {({ role, unseenHiddenPosts: count = 0 }) => (
        <PostList
          list={FEEDS[shown]}
          emptyMessage={t(`community.emptyFeeds.${shown}`)}
          header={
            <>
              <FeedActions role={role} />
              {count > 0 && (
                <Button
                  kind="primary"
                  icon="eye-off-outline"
                  label={t('community.hiddenNotice', { count })}
                  onPress={() => navigation.navigate('HiddenPosts')}
                />
              )}
              <PendingPosts />
            </>
          }
        />
      )}
    </MemberScreen>
  );
}
