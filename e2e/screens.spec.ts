import {readFileSync} from 'node:fs';
import type {Locator, Page} from '@playwright/test';
import {goBack} from './support/forms.ts';
import {button, cardOf, expect, expectAccessible, expectLargeTargets, shown, test} from './support/index.ts';
import {BuiltServer} from './support/server.ts';
import {World} from './support/world.ts';

const routes = readFileSync(new URL('../app/src/navigation/types.ts', import.meta.url), 'utf8');
const SCREENS = routes.match(/(?<=^ {2})[A-Z]\w+(?=:)/gm)!;
/** The demo's overseer cannot reach these. The sign-in, group, crossing and way-in tests check them. */
const CHECKED_ELSEWHERE = ['Tabs', 'ProfileSetup', 'GroupForm', 'MergeText', 'Erase'];

/** Signs in as the demo says to, opens every screen and the main dialogs, and gives the names of the screens. */
async function tour(page: Page, check: () => Promise<void>): Promise<string[]> {
  const seen: string[] = [];
  const id = (testId: string): Locator => page.getByTestId(testId).filter({visible: true}).first();
  const named = (name: string | RegExp): Locator => button(page, name).filter({visible: true}).first();
  const look = async (name: string): Promise<void> => {
    seen.push(name);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await test.step(name, check);
  };
  const tab = async (name: string, testId: string): Promise<void> => {
    await id(testId).click();
    await expect(id(testId)).toHaveAttribute('aria-selected', 'true');
    await look(name);
  };
  const screen = async (name: string, opener: Locator, inside?: () => Promise<void>): Promise<void> => {
    await opener.click();
    await expect(page.getByRole('heading', {level: 1})).toBeFocused();
    await look(name);
    await inside?.();
    await goBack(page);
    await expect(opener).toBeFocused();
  };
  const dialog = async (opener: Locator): Promise<void> => {
    await opener.click();
    await expect(page.getByRole('dialog').locator(':focus:not(button)')).toBeVisible();
    await check();
    await page.keyboard.press('Escape');
    await expect(opener).toBeFocused();
  };

  const [, email, code] = /as (\S+) with the code (\d+)/.exec(await shown(page, 'This is a demo').innerText())!;
  await look('SignIn');
  await id('email').fill(email);
  await id('send-code').click();
  await id('code').fill(code);
  await id('verify').click();
  await named('Synced').waitFor();

  await look('Visits');
  await screen('RvDetail', cardOf(page, 'Rosa').getByRole('button'), async () => {
    await dialog(id('record-menu'));
    await screen('RvForm', id('edit'));
    await screen('LogVisit', id('log-visit'), () => dialog(id('visitedAt')));
    await screen('TransferForm', named('Transfer'));
    await screen('PartnerFinder', named('Find partner'), () => screen('PartnerInvite', named(/^Invite/)));
  });
  await screen('Sync', id('sync-indicator'));
  await tab('Visits', 'view-plan');
  await tab('Visits', 'view-month');
  await screen('MonthPeople', id('month-met'));
  await tab('Inbox', 'tab-inbox');
  await screen('Lapsed', id('open-dormant'));
  await tab('Overseer', 'tab-overseer');
  await screen('GroupRvs', named(/^Maria Silva/), () =>
    screen('RvDetail', id('group-rv').getByRole('button'), () => screen('NoteForm', named('Add intervention note'))),
  );
  await screen('UncoveredAreas', id('uncovered'), () => screen('Areas', named('Edit the list of areas')));
  await tab('Profile', 'tab-profile');
  await screen('ProfileForm', named('Edit my details'), () => dialog(named('Type coordinates')));
  await screen('Group', id('open-group'), () => dialog(named('Leave group')));
  await screen('Safety', id('open-safety'), () => screen('Pin', id('set-pin')));
  for (const name of ['Availability', 'Privacy', 'Import', 'Export']) {
    await screen(name, id(`open-${name.toLowerCase()}`));
  }
  await screen('DeleteAccount', named('Delete my account and data'));
  return seen;
}

test('every screen is accessible in light and dark, and hands focus on and back', async ({browser}) => {
  test.slow();
  const demo = new World(await new BuiltServer(['demo']).start(), browser);
  try {
    const page = await demo.newPhone();
    const seen = await tour(page, async () => {
      await expectLargeTargets(page);
      await expectAccessible(page);
      await page.emulateMedia({colorScheme: 'dark'});
      await expect(page.locator('h1').last()).toHaveCSS('color', 'rgb(100, 181, 246)');
      await expectAccessible(page, ['color-contrast']);
      await page.emulateMedia({colorScheme: 'light'});
    });
    expect(new Set([...seen, ...CHECKED_ELSEWHERE])).toEqual(new Set(SCREENS));

    await page.setViewportSize({width: 844, height: 390});
    await page.getByTestId('tab-visits').click();
    await page.getByTestId('view-list').click();
    await expect(page.getByTestId('rv-card').nth(1)).toBeInViewport({ratio: 0.5});
    expect(demo.crashes).toEqual([]);
  } finally {
    await demo.close();
    await demo.server.discard();
  }
});
