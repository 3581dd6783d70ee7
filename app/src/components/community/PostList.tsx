import type { ReactNode } from 'react';
import { communityApi } from '@/store/community';
import { PagedList } from './PagedList';
import { PostCard } from './PostCard';

interface Props {
  /** From `feedList` or `authorList`. */
  list: string;
  emptyMessage: string;
  header: ReactNode;
}

export function PostList({ list, emptyMessage, header }: Props) {
  const query = communityApi.usePostsInfiniteQuery(list);
  return (
    <PagedList
      key={list}
      query={query}
      items={query.currentData?.pages.flatMap(({ posts }) => posts)}
      idOf={({ id }) => id}
      renderItem={(post) => <PostCard post={post} />}
      empty={{ icon: 'people-outline', message: emptyMessage }}
      header={header}
    />
  );
}
