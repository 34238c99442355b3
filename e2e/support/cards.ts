import {randomUUID} from 'node:crypto';
import type {Locator, Page} from '@playwright/test';
import type {Interest} from '@rvt/rules';
import {cardOf, expect} from './index.ts';
import type {Person} from './person.ts';
import type {BuiltServer} from './server.ts';

/** The names on the mounted cards, in the page's order. */
export const listed = (page: Page): Promise<string[]> =>
  page.getByTestId('rv-list').getByTestId('rv-alias').allTextContents();

/** The names on the cards of which React rendered any part during `action`. A render hands an element new props. */
export async function cardsRenderedBy(page: Page, action: () => Promise<unknown>): Promise<string[]> {
  const propsByElement = () =>
    page.evaluateHandle(
      () =>
        new Map(
          [...document.querySelectorAll('[data-testid=rv-card], [data-testid=rv-card] *')].map(element => [
            element,
            Object.entries(element).find(([key]) => key.startsWith('__reactProps'))?.[1],
          ]),
        ),
    );
  const before = await propsByElement();
  await action();
  return page.evaluate(
    ([old, now]) => {
      const cards = [...now]
        .filter(([element, props]) => old.has(element) && old.get(element) !== props)
        .map(([element]) => element.closest('[data-testid=rv-card]'));
      return [...new Set(cards)].map(card => card?.querySelector('[data-testid=rv-alias]')?.textContent ?? '');
    },
    [before, await propsByElement()],
  );
}

export const expectListed = (page: Page, names: string[]): Promise<void> =>
  expect(page.getByTestId('rv-list').getByTestId('rv-alias')).toHaveText(names);

export const level = (page: Page, alias: string, interest: Interest): Locator =>
  cardOf(page, alias).getByTestId(`interest-${interest}`);

export async function centreOf(target: Locator): Promise<{x: number; y: number}> {
  const {x, y, width, height} = (await target.boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
}

/** RVs named "Person 01", "Person 02"…, all at 50% and listed in that order by their next visits. */
export async function addPeople(owner: Person, server: BuiltServer, count: number): Promise<string[]> {
  const ids = Array.from({length: count}, () => randomUUID());
  await owner.push(
    ids.map((id, index) => ({
      op: 'create',
      entity: 'returnVisit',
      id,
      fields: {
        alias: `Person ${`${index + 1}`.padStart(2, '0')}`,
        // Some cards are taller than others.
        locationText: 'Green door by the footbridge. '.repeat(index % 4 === 3 ? 3 : 0) + 'Riverside',
        nextVisitAt: server.day(index + 1),
      },
    })),
  );
  return ids;
}

/** A finger that can rest on the screen and drag, which Playwright's own touchscreen cannot. */
export async function fingerOn(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  type Point = {x: number; y: number};
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    devtools.send('Input.dispatchTouchEvent', {type, touchPoints});
  return {
    down: (at: Point) => send('touchStart', at),
    move: (to: Point) => send('touchMove', to),
    up: () => send('touchEnd'),
  };
}

/** How many times a finger came down on the page during `action`. */
export async function tapsDuring(page: Page, action: () => Promise<unknown>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const taps = {count: 0};
    addEventListener('pointerdown', () => taps.count++, true);
    return taps;
  });
  await action();
  return counter.evaluate(({count}) => count);
}
