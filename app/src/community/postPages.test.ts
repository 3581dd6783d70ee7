import { expect, test } from 'vitest';
import { insertPost } from './postPages';

const post = (day) => ({ id: `${day}`, createdAt: `2030-01-0${day}` });

test.each([
  ['the newest goes first', [[8, 6], [4]], 'more', 9, [[9, 8, 6], [4]]],
  [
    'a restored one goes back to its place',
    [[8, 6], [4]],
    'more',
    5,
    [
      [8, 6],
      [5, 4],
    ],
  ],
  ['one already there is not doubled', [[8, 6], [4]], 'more', 6, [[8, 6], [4]]],
  ['one beyond the loaded pages waits for its page', [[8, 6]], 'more', 2, [[8, 6]]],
  ['one beyond the last page ends it', [[8, 6]], null, 2, [[8, 6, 2]]],
  ['the first fills an empty list', [[]], null, 2, [[2]]],
])('inserting a post: %s', (_, days, nextCursor, day, expected) => {
  const pages = days.map((page) => ({ posts: page.map(post), nextCursor }));
  insertPost(pages, post(day));
  expect(pages.map(({ posts }) => posts)).toEqual(expected.map((page) => page.map(post)));
});
