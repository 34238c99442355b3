// `npm run screenshots`: takes the README's pictures from the demo. Install Roboto first, for Android's typeface.
import {chromium, type Page} from '@playwright/test';
import {DEMO_SIGN_IN} from '@rvt/rules';
import {launchOptions} from '../e2e/support/chromium.ts';
import {BuiltServer} from '../e2e/support/server.ts';
import {World, type PhoneOptions} from '../e2e/support/world.ts';

const server = await new BuiltServer(['demo']).start();
const browser = await chromium.launch(launchOptions);

async function demoPhone(options: PhoneOptions): Promise<Page> {
  const page = await new World(server, browser).newPhone({deviceScaleFactor: 2, ...options});
  await page.getByTestId('email').fill(DEMO_SIGN_IN.email);
  await page.getByTestId('send-code').click();
  await page.getByTestId('code').fill(DEMO_SIGN_IN.code);
  await page.getByTestId('verify').click();
  await page.getByRole('button', {name: 'Synced', exact: true}).waitFor();
  return page;
}

async function capture(page: Page, name: string): Promise<void> {
  // Lets a pressed button finish fading.
  await page.waitForTimeout(500);
  await page.screenshot({path: `screenshots/${name}.png`});
}

try {
  const light = await demoPhone({colorScheme: 'light'});
  await capture(light, 'list');
  await light.getByTestId('view-plan').click();
  await capture(light, 'plan');
  await light.getByTestId('view-month').click();
  // Last month is a whole one on any day.
  await light.getByTestId('studies-chart').getByRole('button').nth(-2).click();
  await capture(light, 'month');
  await light.getByTestId('view-list').click();
  await light.getByTestId('rv-list').getByTestId('rv-alias').getByText('Rosa', {exact: true}).click();
  await capture(light, 'detail');

  const dark = await demoPhone({colorScheme: 'dark'});
  await dark.getByTestId('tab-inbox').click();
  await capture(dark, 'inbox');
  await dark.getByTestId('tab-overseer').click();
  await capture(dark, 'overseer');
} finally {
  await browser.close();
  await server.discard();
}
