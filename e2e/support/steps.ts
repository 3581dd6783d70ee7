// Steps that tests and benchmarks of any screen take.
import type { Page } from '@playwright/test';

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** From the Translations screen. */
export async function showEditions(page: Page, ...ids: string[]): Promise<void> {
  for (const id of ids) {
    await page.getByTestId(`edition-${id}`).click();
    await page.getByTestId(`edition-${id}`).getByText('On this device').waitFor();
  }
}
