import type {Locator, Page} from '@playwright/test';
import {syncNow} from './index.ts';

export const inboxItem = (page: Page, text: string): Locator =>
  page.getByTestId('inbox-item').filter({hasText: text, visible: true});

/** Syncs, opens the Inbox from another tab, and gives the item that holds this text. */
export async function openInboxAt(page: Page, text: string): Promise<Locator> {
  await syncNow(page);
  await page.getByTestId('tab-inbox').click();
  await inboxItem(page, text).waitFor();
  return inboxItem(page, text);
}
