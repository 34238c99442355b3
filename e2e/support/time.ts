import type {Page} from '@playwright/test';

const STEP_MS = 100;

/** Gives the test the page's clock, which runs on until `stopTime`. */
export async function takeClock(page: Page): Promise<void> {
  await page.clock.install();
  await page.reload();
  await page.getByRole('button', {name: 'Synced', exact: true}).waitFor();
}

/** From here on the page's timers and CSS transitions move only with `pass`, however busy the machine is. */
export async function stopTime(page: Page): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Animation.setPlaybackRate', {playbackRate: 0});
  // A longer jump would time out a request that is under way, and bring a banner.
  await page.clock.pauseAt(Date.now() + 10_000);
  await pass(page, STEP_MS);
}

/** Lets time pass as on an endlessly fast machine: the page finishes its work before each step. */
export async function pass(page: Page, ms: number): Promise<void> {
  await catchUp(page, 0);
  for (let passed = 0; passed < ms; passed += STEP_MS) {
    await page.clock.runFor(STEP_MS);
    await catchUp(page, STEP_MS);
  }
}

const catchUp = (page: Page, ms: number): Promise<void> =>
  page.evaluate(async step => {
    for (const animation of document.getAnimations()) {
      animation.currentTime = Number(animation.currentTime) + step;
    }
    // Playwright's clock leaves these two alone. The first waits for a real frame, the second for React's renders.
    await new Promise<void>(resolve =>
      new ResizeObserver((_, observer) => resolve(observer.disconnect())).observe(document.body),
    );
    await scheduler.postTask(() => {}, {priority: 'background'});
  }, ms);
