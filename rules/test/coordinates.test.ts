import fc from 'fast-check';
import {formatPin, readCoordinates} from '../src/index.ts';

const SEEDED = {seed: 7, numRuns: 300};

test.each([
  '51.5075, -0.1275',
  '51.5075,-0.1275',
  '  51.5075   -0.1275\n',
  '51.5075\t-0.1275',
  '(51.5075, −0.1275)',
  '+51.5075 / - 0.1275.',
  '51,5075 -0,1275',
  '51,5075; -0,1275',
  '51,5075, -0,1275',
  '51,5075,-0,1275',
  '５１．５０７５，－０．１２７５',
  '٥١٫٥٠٧٥، -٠٫١٢٧٥',
  '\u200e51.5075°, -0.1275°',
  '51.5075° N, 0.1275° W',
  '51,5075° N, 0,1275° W',
  '51.5075n0.1275w',
  'N51.5075 W0.1275',
  'N51.5075W0.1275',
  '0.1275 West, 51.5075 North',
  '51.5075 N, -0.1275 W',
  `51°30'27"N 0°07'39"W`,
  '51° 30′ 27″ N, 0° 7′ 39″ W',
  '51º30’27”N 0º07’39”W',
  `51°30'27.0"N 0°07'39.0"W`,
  `51°30'27", -0°7'39"`,
  '51 30 27 N 0 7 39 W',
  'N 51° 30.450 W 000° 07.650',
  'Lat: 51.5075, Lng: -0.1275',
  'Longitude -0.1275\nLatitude 51.5075',
  'geo:51.5075,-0.1275?z=17',
  'geo:0,0?q=51.5075,-0.1275(Door)',
  'https://maps.google.com/?q=51.5075%2C-0.1275',
  'maps.google.com/maps?q=loc:51.5075,-0.1275',
  'https://www.google.com/maps/@51.5075,-0.1275,17z',
  'https://www.google.com/maps/search/51.5075,+-0.1275?entry=tts',
  'https://www.google.com/maps/place/Door/@51.6,-0.2,17z/data=!3m1!8m2!3d51.5075!4d-0.1275',
  'Dropped pin https://maps.apple.com/?ll=51.5075,-0.1275&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=51.5075,-0.1275&name=Door',
  'https://www.openstreetmap.org/?mlat=51.5075&mlon=-0.1275#map=12/51.6/-0.2',
  'https://www.openstreetmap.org/#map=17/51.5075/-0.1275',
])('reads %j', typed => {
  expect(readCoordinates(typed)).toEqual({pin: {lat: 51.5075, lng: -0.1275}});
});

test.each([
  ['48,85 2,35', 48.85, 2.35],
  ['33.9 S 151.2 E', -33.9, 151.2],
  ['51, 5', 51, 5],
  ['-0, 0', 0, 0],
  ['-90, 180', -90, 180],
])('reads %j', (typed, lat, lng) => {
  expect(readCoordinates(typed)).toEqual({pin: {lat, lng}});
});

test.each([
  ['', 'unreadable'],
  ['12 Elm Road', 'unreadable'],
  ['51.5, -0.12, 30', 'unreadable'],
  ['51.5 N, 0.12 S', 'unreadable'],
  [`51°75'N 0°07'W`, 'unreadable'],
  ['1e1, 2e1', 'unreadable'],
  ['51.5075', 'oneNumber'],
  [`51°30'27"N`, 'oneNumber'],
  ['51,5', 'unclearSplit'],
  ['51,5,3', 'unclearSplit'],
  ['51° 30.45', 'unclearSplit'],
  ['40,4 N 3,7 O', 'unclearO'],
  ['-51.5 N, 0.12 W', 'signAndLetter'],
  ['151.2, -33.9', 'swapped'],
  ['95, 200', 'outOfRange'],
  ['https://maps.app.goo.gl/AbC123', 'linkWithoutPlace'],
  ['geo:0,0?q=12+Elm+Road', 'linkWithoutPlace'],
])('refuses %j as %s', (typed, problem) => {
  expect(readCoordinates(typed)).toEqual({problem});
});

test('a pin reads back from its own text, with decimal points or commas', () => {
  const degrees = limit => fc.integer({min: -limit * 1e5, max: limit * 1e5}).map(units => units / 1e5);
  fc.assert(
    fc.property(fc.record({lat: degrees(90), lng: degrees(180)}), pin => {
      expect(readCoordinates(formatPin(pin))).toEqual({pin});
      expect(readCoordinates(formatPin(pin).replaceAll('.', ','))).toEqual({pin});
    }),
    SEEDED,
  );
});

test('no text gives a pin off the globe', () => {
  const piece = fc.constantFrom('1', '95', '181', '.', ',', ' ', '-', '°', "'", 'N', 'W', 'geo:');
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const {pin = {lat: 0, lng: 0}} = readCoordinates(pieces.join(''));
      expect(Math.abs(pin.lat)).toBeLessThanOrEqual(90);
      expect(Math.abs(pin.lng)).toBeLessThanOrEqual(180);
    }),
    SEEDED,
  );
});

test('refuses a paste far longer than any link', () => {
  expect(readCoordinates('1 '.repeat(1001))).toEqual({problem: 'tooLong'});
});

describe('a link to directions', () => {
  const maps = 'https://www.google.com/maps/dir';
  test.each([
    `${maps}/51.50,-0.12/48.8584,2.2945/@50.1,1.0,7z`,
    `${maps}/51.50,-0.12/50.9,1.8/48.8584,+2.2945/`,
    `${maps}//'48.8584,2.2945'/@50.1,1.0,7z/data=!3m1!4b1`,
    `${maps}/London/Tower/@50.1,1.0,7z/data=!4m14!4m13!1m5!1m1!1s0x1!2m2!1d-0.12!2d51.5!1m5!1m1!1s0x2!2m2!1d2.2945!2d48.8584!3e0?entry=ttu`,
    `${maps}/?api=1&origin=51.5,-0.12&destination=48.8584%2C2.2945`,
    'https://maps.apple.com/?saddr=51.5,-0.12&daddr=50.9,1.8+to:48.8584,2.2945&ll=50.1,1.0',
    'https://www.openstreetmap.org/directions?engine=car&route=51.5%2C-0.12%3B48.8584%2C2.2945#map=7/50.1/1.0',
    'https://www.bing.com/maps?rtp=pos.51.5_-0.12~pos.48.8584_2.2945_Tower',
  ])('%s gives its destination', link => {
    expect(readCoordinates(link)).toEqual({pin: {lat: 48.8584, lng: 2.2945}});
  });

  test.each([
    `${maps}/51.50,-0.12/Eiffel+Tower/@50.1,1.0,7z`,
    `${maps}/51.50,-0.12//@50.1,1.0,7z`,
    `${maps}/51.50,-0.12/@50.1,1.0,7z`,
    `${maps}/London/Tower/@50.1,1.0,7z/data=!4m8!4m7!1m5!1m1!1s0x1!2m2!1d-0.12!2d51.5!1m0`,
    'https://maps.apple.com/?daddr=12,+Mill+Lane&ll=50.1,1.0',
    'https://maps.apple.com/?saddr=51.5,-0.12&ll=50.1,1.0',
    'https://www.openstreetmap.org/directions?route=51.5%2C-0.12%3B#map=7/50.1/1.0',
  ])('%s is refused', link => {
    expect(readCoordinates(link)).toEqual({problem: 'routeWithoutEnd'});
  });
});
