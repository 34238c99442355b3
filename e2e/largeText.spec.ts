import type {Locator} from '@playwright/test';
import {goBack, save} from './support/forms.ts';
import {button, expect, expectNothingCutOff, shown, SMALL_PHONE_LARGE_TEXT, test} from './support/index.ts';

const NAME = 'Bartholomew';

/** How many lines the first word of a text takes. More than one, and it is broken. */
const linesOfFirstWord = (text: Locator): Promise<number> =>
  text.evaluate(({firstChild}) => {
    const word = new Range();
    word.setStart(firstChild!, 0);
    word.setEnd(firstChild!, firstChild!.textContent!.search(/\W|$/));
    return word.getClientRects().length;
  });

test('at 320 dp with text at 200%, the next step is in view, and the list’s controls have words', async ({world}) => {
  const ana = await world.person('Ana');
  const page = await world.newPhone(SMALL_PHONE_LARGE_TEXT);
  const id = (name: string) => page.getByTestId(name).filter({visible: true});
  const expectInView = async (...names: string[]) => {
    for (const name of names) {
      await expect(id(name), name).toBeInViewport({ratio: 1});
    }
    await expectNothingCutOff(page);
  };

  await expectInView('email', 'send-code', 'start-alone');
  await id('start-alone').click();
  await expect(shown(page, 'Add a return visit')).toBeInViewport({ratio: 1});
  await expect(id('search')).toBeHidden();

  await id('add-rv').click();
  await expectInView('alias', 'location-text', 'save');
  await id('alias').fill(NAME);
  await id('location-text').fill('12 Mill Lane');
  await id('topic').fill('Why we grow old');
  await page.getByRole('radio', {name: 'In 2 weeks'}).click();
  await id('next-topic').fill('Psalm 37');
  await save(page);
  await expect(id('facts')).not.toContainText('English');
  expect(await linesOfFirstWord(page.getByRole('heading', {name: NAME}))).toBe(1);
  const tick = id('not-home').locator('[aria-hidden]');
  await expect(tick).toBeHidden();
  await id('not-home').click();
  const toast = (await id('toast').boundingBox())!;
  const next = (await id('log-visit').boundingBox())!;
  expect(toast.y > next.y + next.height || next.y > toast.y + toast.height, 'Log visit is not covered').toBe(true);
  expect(await linesOfFirstWord(id('toast').getByText(NAME))).toBe(1);
  await expect(tick).toBeVisible();
  await id('log-visit').click();
  await id('visitedAt').click();
  await expect(button(page, 'Close')).toBeInViewport({ratio: 1});
  await button(page, 'Close').click();
  await goBack(page);
  await goBack(page);

  await id('view-plan').click();
  expect(await linesOfFirstWord(id('plan-alias'))).toBe(1);
  await id('view-list').click();

  await expect(id('sort')).toContainText('Priority');
  await expect(id('filter')).toContainText('Filter');
  await expectInView('interest-100');
  await id('filter').click();
  await expectInView('show-filtered');
  await id('show-filtered').click();
  await page.evaluate(() => dispatchEvent(Object.assign(new Event('beforeinstallprompt'), {prompt() {}})));
  await id('install-offer').waitFor();
  await id('tab-profile').click();
  await expect(page.getByRole('button', {name: 'Install'})).toHaveCount(1);

  await id('open-sign-in').click();
  await world.signIn(page, ana.email);
  await id('confirm').click();
  await expect(id('sync-indicator')).toContainText('Synced');
});
