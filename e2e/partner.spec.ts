import {randomUUID} from 'node:crypto';
import {openRv} from './support/forms.ts';
import {openInboxAt} from './support/inbox.ts';
import {button, expect, expectAccessible, shown, test} from './support/index.ts';

const SATURDAY_MORNING = {weekday: 6, startMin: 540, endMin: 720};
const PIN = {lat: 51.5, lng: -0.12};
const KM_PER_DEGREE = 111.2;

const livesAt = (person, km) =>
  person.write('update', 'user', person.id, {homeLat: PIN.lat + km / KM_PER_DEGREE, homeLng: PIN.lng});
const isFree = (person, range) => person.write('create', 'availabilitySlot', randomUUID(), range);

async function openFinder(page) {
  await openRv(page, 'Rosamund');
  await button(page, /^Find partner/).click();
}

test('Acceptance 10: Partner finder ranking', async ({world}) => {
  const [ana, neighbour, y, x] = await world.group('Ana', 'Abe', 'Yusuf', 'Zoe Xu');
  await ana.addRv({alias: 'Rosamund', ...PIN, bestTimes: [SATURDAY_MORNING], language: 'en'});
  await Promise.all([livesAt(x, 1), livesAt(y, 14), livesAt(neighbour, 0)]);
  await Promise.all([isFree(x, SATURDAY_MORNING), isFree(y, {...SATURDAY_MORNING, weekday: 2})]);

  const page = await world.phoneOf(ana);
  await openFinder(page);
  await expect(page.getByTestId('partner')).toHaveText([
    /^Zoe Xu97% match.*Lives nearby93%.*best times100%.*languageYes/,
    /^Yusuf21% match.*Lives nearby4%.*best times0%/,
    /^Abe.*availability unknown/,
  ]);
  await expectAccessible(page);
});

test('a partner is invited without seeing the return visit, and the sender learns the answer', async ({world}) => {
  const [ana, ben] = await world.group('Ana', 'Ben');
  await ana.addRv({alias: 'Rosamund', nextVisitAt: world.server.day(1)});
  const [anas, bens] = await Promise.all([world.phoneOf(ana), world.phoneOf(ben)]);
  await anas.context().setOffline(true);
  await openFinder(anas);
  await expect(shown(anas, 'You seem to be offline')).toBeVisible();
  await anas.context().setOffline(false);
  await button(anas, 'Try again').click();

  await button(anas, 'Invite').click();
  await anas.getByLabel('Message').fill('Meet at the bakery?');
  await expectAccessible(anas);
  await button(anas, 'Send').click();
  await expect(anas.getByTestId('toast')).toHaveText('Request sent to Ben.');
  await expect(anas.getByTestId('partner')).toContainText('waiting for their answer');
  await expect(anas.getByTestId('partner').getByRole('button')).toHaveText(['Change time', 'Withdraw']);

  const request = await openInboxAt(bens, 'Ana asks you to come along');
  await expect(request).toContainText('When: tomorrowMessage: Meet at the bakery?');
  await button(request, 'Accept').click();
  await expect(shown(bens, 'You agreed to go with Ana')).toBeVisible();
  await expect(bens.locator('body')).not.toContainText('Rosamund');

  await anas.reload();
  await expect(await openInboxAt(anas, 'Ben will come with you')).toContainText('Rosamund');
});

test('alone in a group, the finder leads to its join code', async ({world}) => {
  const [ana] = await world.group('Ana');
  await ana.addRv({alias: 'Rosamund'});
  const page = await world.phoneOf(ana);
  await openFinder(page);
  await button(page, 'Open Group').click();
  await expect(page.getByTestId('join-code')).toBeVisible();
});
