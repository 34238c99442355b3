import {goBack, save} from './support/forms.ts';
import {expect, expectNothingCutOff, shown, SMALL_PHONE_LARGE_TEXT, test} from './support/index.ts';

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
  await id('alias').fill('Mrs Okafor');
  await id('location-text').fill('12 Mill Lane');
  await id('topic').fill('Why we grow old');
  await page.getByRole('radio', {name: 'In 2 weeks'}).click();
  await id('next-topic').fill('Psalm 37');
  await save(page);
  await expect(page.getByRole('banner')).toContainText('Mrs Okafor');
  await expect(id('facts')).not.toContainText('English');
  await id('not-home').click();
  const [toast, buttons] = await Promise.all([id('toast').boundingBox(), id('log-visit').boundingBox()]);
  expect(toast!.y).toBeGreaterThan(buttons!.y + buttons!.height);
  await goBack(page);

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
