import {setTimeout as sleep} from 'node:timers/promises';
import {AxeBuilder} from '@axe-core/playwright';
import {test as base, expect, type Locator, type Page} from '@playwright/test';
import {BuiltServer} from './server.ts';
import {World} from './world.ts';

export {expect};
export {SMALL_PHONE_LARGE_TEXT} from './world.ts';

/** Well under the server's limit of codes for one client. */
const SIGN_INS_PER_SERVER = 70;

export const test = base.extend<{world: World; withinOneDay: void}, {spare: {server?: BuiltServer}}>({
  // "Today" must not change under a test, so one that could reach midnight waits for it.
  withinOneDay: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide, {project}) => {
      const untilMidnight = new Date().setUTCHours(24, 0, 1, 0) - Date.now();
      await sleep(untilMidnight < project.timeout ? untilMidnight : 0);
      await provide();
    },
    {auto: true, timeout: 0},
  ],
  // A new database takes seconds, so tests share a server until one moves its clock.
  spare: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const spare: {server?: BuiltServer} = {};
      await provide(spare);
      await spare.server?.discard();
    },
    {scope: 'worker'},
  ],
  world: async ({browser, spare}, provide) => {
    const server = (spare.server ??= await (await new BuiltServer().withEmptyDatabase()).start());
    const world = new World(server, browser);
    await provide(world);
    await world.close();
    if (server.shiftMs !== 0 || server.signIns > SIGN_INS_PER_SERVER) {
      spare.server = undefined;
      await server.discard();
    }
    expect(world.crashes).toEqual([]);
  },
});

export const cardOf = (page: Page, alias: string): Locator =>
  page.getByTestId('rv-card').filter({hasText: alias, visible: true});

export const button = (scope: Page | Locator, name: string | RegExp): Locator =>
  scope.getByRole('button', {name, exact: true});

/** Text on the screen in front; the screens under it stay in the page. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({visible: true}).first();

/** Syncs at once, as a phone does on its return to the app, rather than waiting for the next poll. */
export async function syncNow(page: Page): Promise<void> {
  const pulled = page.waitForResponse(
    reply => reply.request().method() === 'GET' && reply.url().includes('/sync') && reply.ok(),
  );
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await pulled;
}

/** Everything that the browser keeps for the app, as text. */
export const everythingStored = async (page: Page): Promise<string> =>
  JSON.stringify(await page.context().storageState({indexedDB: true}));

export async function expectAccessible(page: Page, onlyRules?: string[]): Promise<void> {
  // Describing each element that passes takes longer than the checks do.
  const options = {resultTypes: ['violations' as const], ...(onlyRules && {runOnly: onlyRules})};
  const {violations} = await new AxeBuilder({page}).setLegacyMode().options(options).analyze();
  expect(violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`))).toEqual([]);
}

export async function expectLargeTargets(page: Page): Promise<void> {
  const small = await page
    .locator('[role=button], [role=radio], [role=checkbox], [role=tab], [role=link], input, select')
    .filter({visible: true})
    .evaluateAll(targets =>
      (targets as HTMLElement[])
        .filter(target => Math.min(target.offsetWidth, target.offsetHeight) < 48)
        .map(target => target.ariaLabel ?? target.textContent),
    );
  expect(small).toEqual([]);
}

/** Fails on text that runs off the side of the screen or is clipped by its own box. */
export async function expectNothingCutOff(page: Page): Promise<void> {
  const cutOff = await page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir=auto]:not([aria-hidden], input, textarea)')]
      .filter(text => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
      .filter(text => {
        const {left, right} = text.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1 || (text.clientWidth > 1 && text.scrollWidth > text.clientWidth + 1);
      })
      .map(text => text.textContent),
  );
  expect(cutOff).toEqual([]);
}
