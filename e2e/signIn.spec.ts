import {signInAt} from '../server/test/support/client.ts';
import {startMailServer} from '../server/test/support/mailbox.ts';
import {BuiltServer} from './support/server.ts';
import {World} from './support/world.ts';
import {
  button,
  expect,
  expectAccessible,
  expectNothingCutOff,
  shown,
  SMALL_PHONE_LARGE_TEXT,
  test,
} from './support/index.ts';

test('Acceptance 1: New account', async ({world}) => {
  const page = await world.newPhone();
  await world.signIn(page, 'nora@example.org');
  await page.getByTestId('display-name').fill(' Nora ');
  await page.getByTestId('homeArea').fill('Mill Lane');
  await page.getByTestId('add-language').selectOption({label: 'Spanish'});
  await expectAccessible(page);
  await page.getByTestId('save').click();
  await button(page, 'Create a group').click();
  await page.getByTestId('group-name').fill('Mill Lane group');
  await page.getByTestId('save').click();

  await expect(shown(page, 'No return visits yet')).toBeVisible();
  await expect(page.getByTestId('tab-overseer')).toBeVisible();

  const second = await world.newPhone();
  await world.signIn(second, 'nora@example.org');
  await second.getByTestId('tab-profile').click();
  for (const text of [/^Nora$/, /^Mill Lane$/, 'English, Spanish', 'Mill Lane group']) {
    await expect(shown(second, text)).toBeVisible();
  }
});

test('a mistyped address or code is named beside its field, and spacing and case do not matter', async ({world}) => {
  const ann = await world.person('Ann');
  const page = await world.newPhone();
  await page.getByTestId('email').fill('ann.example.org');
  await page.getByTestId('send-code').click();
  await expect(page.getByTestId('email-error')).toContainText('name@example.org');
  await expectAccessible(page);

  await page.getByTestId('email').fill(` ${ann.email.toUpperCase()} `);
  const first = await world.server.codeFor(ann.email, () => page.getByTestId('email').press('Enter'));
  await expect(shown(page, 'printed in the terminal')).toBeVisible();
  await page.getByTestId('code').fill('12');
  await page.getByTestId('verify').click();
  await expect(page.getByTestId('code-error')).toHaveText('The code has six digits.');
  await page.getByTestId('code').fill(first === '000000' ? '111111' : '000000');
  await page.getByTestId('verify').click();
  await expect(page.getByTestId('code-error')).toContainText('not the code');
  await expectAccessible(page);

  const code = await world.server.codeFor(ann.email, () => button(page, 'Send a new code').click());
  await expect(shown(page, 'Use the new code')).toBeVisible();
  await page.getByTestId('code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByTestId('verify').click();
  await expect(shown(page, 'No return visits yet')).toBeVisible();
});

test('signing in with no connection says so and keeps the address', async ({world}) => {
  const page = await world.newPhone();
  await page.getByTestId('email').fill('ann@example.org');
  await page.context().setOffline(true);
  await page.getByTestId('send-code').click();
  await expect(page.getByRole('alert')).toContainText('You seem to be offline');
  await expect(page.getByTestId('email')).toHaveValue('ann@example.org');
});

test('an unfinished profile leads back to setup, and the browser’s Back undoes one step', async ({world}) => {
  const page = await world.newPhone();
  const pressBack = async (depthAfter: number) => {
    await page.goBack();
    await page.waitForFunction(depth => history.state.depth === depth, depthAfter);
  };
  await page.getByTestId('email').fill('mistyped@example.org');
  await page.getByTestId('send-code').click();
  await page.getByTestId('code').waitFor();
  await pressBack(0);
  await expect(page.getByTestId('email')).toHaveValue('mistyped@example.org');
  await world.signIn(page, 'omar@example.org');
  await page.getByTestId('display-name').waitFor();
  await page.reload();
  await page.getByTestId('save').click();
  await expect(page.getByTestId('displayName-error')).toHaveText('Please fill this in.');

  await page.getByTestId('display-name').fill('Omar');
  await page.getByTestId('save').click();
  await button(page, 'Join a group with a code').click();
  await page.getByTestId('join-code-input').waitFor();
  await pressBack(1);
  await expect(shown(page, 'Are you in a group?')).toBeVisible();
  await pressBack(1);
  await expect(page.getByTestId('display-name')).toHaveValue('Omar');
  await page.getByTestId('save').click();
  await button(page, 'Go on alone for now').click();

  await page.getByTestId('tab-profile').click();
  await button(page, 'Sign out').click();
  await pressBack(1);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByTestId('open-group').click();
  await page.reload();
  await expect(shown(page, 'No return visits yet')).toBeVisible();
  // Nothing that was open before the reload stands between the list and the way out.
  await page.waitForFunction(() => history.state.depth === 0);
  await page.goBack();
  expect(page.url()).toBe('about:blank');
});

test('a newcomer learns that they need a join code, types it once, and asks to join', async ({browser}) => {
  const mail = await startMailServer();
  const server = await new BuiltServer([], {...mail.env, SIGN_UP: 'ann@example.org'}).withEmptyDatabase();
  const world = new World(await server.start(), browser);
  try {
    const ann = await signInAt(world.server.url, 'ann@example.org', () => mail.codeFor('ann@example.org'));
    const {joinCode} = (await ann.post('/groups', {name: 'Riverside group'})).body;

    const page = await world.newPhone(SMALL_PHONE_LARGE_TEXT);
    await page.getByTestId('email').fill('nora@example.org');
    await page.getByTestId('send-code').click();
    await expect(shown(page, 'no email comes until')).toBeVisible();
    await expectNothingCutOff(page);
    await button(page, 'Enter a join code').click();
    await page.getByTestId('sign-in-join-code').fill('OOOO-OOOO');
    await page.getByTestId('send-code').click();
    await expect(page.getByTestId('joinCode-error')).toContainText('No group has this code');
    await expectNothingCutOff(page);
    await expectAccessible(page);
    expect(mail.sentTo('nora@example.org')).toEqual([]);

    await page.getByTestId('sign-in-join-code').fill(joinCode.toLowerCase());
    await page.getByTestId('send-code').click();
    await page.getByTestId('code').fill(await mail.codeFor('nora@example.org'));
    await page.getByTestId('verify').click();
    await page.getByTestId('display-name').fill('Nora');
    await page.getByTestId('save').click();
    await expect.poll(async () => (await ann.get('/sync')).body.members).toHaveLength(2);
  } finally {
    await world.close();
    await world.server.discard();
    await mail.close();
  }
});
