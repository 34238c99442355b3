import type {Page} from '@playwright/test';
import {button, cardOf} from './index.ts';

export const openRv = (page: Page, alias: string): Promise<void> => cardOf(page, alias).getByTestId('rv-alias').click();

export const goBack = (page: Page): Promise<void> => page.getByTestId('back').filter({visible: true}).click();

/** Saves a form and waits until it has closed. */
export async function save(page: Page): Promise<void> {
  await page.getByTestId('save').click();
  await page.getByTestId('save').waitFor({state: 'detached'});
}

/** Picks a date from a date field's calendar, turning back as many months as it takes. */
export async function pickPastDay(page: Page, field: string, day: string): Promise<void> {
  await page.getByTestId(field).click();
  await button(page, 'Previous month').waitFor();
  while (!(await page.getByTestId(`day-${day}`).isVisible())) {
    await button(page, 'Previous month').click();
  }
  await page.getByTestId(`day-${day}`).click();
}

/** Archive, Restore or Delete, from the menu of the open record. */
export async function fromRecordMenu(page: Page, action: string): Promise<void> {
  await page.getByTestId('record-menu').click();
  await button(page, action).click();
}

export async function openGroup(page: Page): Promise<void> {
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('open-group').click();
}
