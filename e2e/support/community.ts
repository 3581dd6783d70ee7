// Drives the community's screens.
import type { Browser, Page } from '@playwright/test';
import { PASSWORD, type Member } from '../../server/community/testing/client';
import { field, press } from './steps';

/** Screens lower in the stack stay in the page, out of sight. */
export const cardOf = (page: Page, postId: string) =>
  page.getByTestId(`post-${postId}`).filter({ visible: true });

export async function submitSignIn(page: Page, { username }: Pick<Member, 'username'>) {
  await field(page, 'Username').fill(username);
  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
}

/** Resolves when the page's next socket has been admitted. */
export const joinedFeed = (page: Page) =>
  page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => /^40/.test(`${payload}`)),
    );

/** A browser profile of its own, showing the member's Following tab. */
export async function openAs(browser: Browser, url: string, member: Member): Promise<Page> {
  const page = await (await browser.newContext()).newPage();
  const joined = joinedFeed(page);
  await page.goto(`${url}/community`);
  await press(page, 'Sign in');
  await submitSignIn(page, member);
  await joined;
  await page.getByRole('button', { name: 'New post' }).waitFor();
  return page;
}
