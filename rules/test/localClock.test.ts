import {followTimeZone, localDay, localInstant, localTime} from '../src/index.ts';

/** `Date` stays in this process's zone, as it does on Hermes. */
function flyTo(zone: string) {
  let current = 'home';
  followTimeZone(() => current);
  current = zone;
}

test.each([
  ['Pacific/Kiritimati', '2026-12-31T10:00:59.999Z', '2027-01-01T00:00'],
  ['Pacific/Pago_Pago', '2027-01-01T10:59:00.000Z', '2026-12-31T23:59'],
  ['Asia/Kathmandu', '2027-06-01T06:20:00.000Z', '2027-06-01T12:05'],
  ['America/New_York', '2027-03-14T06:59:00.000Z', '2027-03-14T01:59'],
  ['America/New_York', '2027-03-14T07:00:00.000Z', '2027-03-14T03:00'],
  ['Pacific/Auckland', '2027-04-03T12:00:00.000Z', '2027-04-04T01:00'],
])('after a flight to %s, %s reads %s', (zone, instant, clock) => {
  flyTo(zone);
  expect(localTime(new Date(instant))).toBe(clock);
  expect(localDay(new Date(instant))).toBe(clock.slice(0, 10));
  expect(localInstant(clock).toISOString()).toBe(`${instant.slice(0, 16)}:00.000Z`);
});

test('every later change is followed too', () => {
  let zone = 'home';
  followTimeZone(() => zone);
  const days = ['Asia/Tokyo', 'America/Lima', 'Asia/Tokyo'].map(next => {
    zone = next;
    return localDay(new Date('2027-01-31T20:00:00Z'));
  });
  expect(days).toEqual(['2027-02-01', '2027-01-31', '2027-02-01']);
});
