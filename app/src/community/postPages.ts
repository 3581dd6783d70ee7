// Edits to the pages of a post list that are already loaded. Repeating one changes nothing.
import type { Post, PostPage } from '@core/community';

export function insertPost(pages: PostPage[], post: Post): void {
  if (pages.some(({ posts }) => posts.some(({ id }) => id === post.id))) return;
  for (const { posts, nextCursor } of pages) {
    const older = posts.findIndex(({ createdAt }) => createdAt <= post.createdAt);
    if (older >= 0) return void posts.splice(older, 0, post);
    // A post older than all that is loaded comes with its own page, if there is one.
    if (nextCursor === null) posts.push(post);
  }
}

export function changePost(pages: PostPage[], id: string, change: Partial<Post>): void {
  for (const post of pages.flatMap(({ posts }) => posts)) {
    if (post.id === id) Object.assign(post, change);
  }
}

export function removePosts(pages: PostPage[], isGone: (post: Post) => boolean): void {
  for (const page of pages) {
    if (page.posts.some(isGone)) page.posts = page.posts.filter((post) => !isGone(post));
  }
}
