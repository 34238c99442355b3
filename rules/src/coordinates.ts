/** Reads a place as people type it, or paste it from a map app. */
import {asciiDigits} from './digits.ts';
import {fold} from './fold.ts';
import {readMapLink} from './mapLinks.ts';

export interface Pin {
  lat: number;
  lng: number;
}

export type CoordinatesProblem =
  | 'unreadable'
  | 'tooLong'
  | 'linkWithoutPlace'
  | 'routeWithoutEnd'
  | 'oneNumber'
  /** "51,5" is one number or two, and "51,5,3" divides in two ways. */
  | 'unclearSplit'
  /** O is east in German and west in Spanish and French. */
  | 'unclearO'
  | 'signAndLetter'
  | 'swapped'
  | 'outOfRange';

export type CoordinatesReading = {pin: Pin} | {problem: CoordinatesProblem};

interface Angle {
  degrees: number;
  axis?: keyof Pin;
  problem?: CoordinatesProblem;
}

const MAX_LENGTH = 2000;

/** Five decimals are about a metre. */
export const formatPin = ({lat, lng}: Pin): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

const PART = String.raw`(\d{1,3}(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  String.raw`^(?:(lat|lng|lon)[a-z]*[.:= ]*)?([nsewo])? ?([-+])? ?${PART}` +
    String.raw`(?: ?°|( ?° ?| )${PART}(?: ?'|(?: ?' ?| )${PART} ?(?:"|'')?)?)? ?([nsewo])?$`,
);

function readAngle(text: string): Angle | null {
  const [matched, label, before, sign, degrees, mark, minutes, seconds, after] = ANGLE.exec(text) ?? [];
  const letter = before ?? after;
  const parts = [degrees, minutes, seconds].flatMap(part => (part ? Number(part.replace(',', '.')) : []));
  const wellFormed = parts.every((part, i) => (i === 0 || part < 60) && (i === parts.length - 1 || part % 1 === 0));
  // With neither a degree sign nor a letter, a second number is the longitude and not minutes.
  if (!matched || !wellFormed || (before && after) || (mark === ' ' && !letter)) {
    return null;
  }
  const size = parts.reduce((sum, part, i) => sum + part / 60 ** i, 0);
  const named = letter ?? label;
  return {
    degrees: sign === '-' || letter === 's' || letter === 'w' ? -size : size,
    axis: named === undefined ? undefined : ['n', 's', 'lat'].includes(named) ? 'lat' : 'lng',
    problem:
      letter === 'o' ? 'unclearO' : sign === '-' && (letter === 'n' || letter === 'e') ? 'signAndLetter' : undefined,
  };
}

/** Every way in which the text divides into two angles, latitude first. */
function readPairs(text: string): [Angle, Angle][] {
  const breaks = [...text.matchAll(/ ?[,;/] ?| |[nsewo°'"](?=[-+\d])|\d(?=[nsewo])/g)];
  return breaks.flatMap(({0: found, index}): [Angle, Angle][] => {
    const end = index + found.length;
    const first = readAngle(text.slice(0, end).replace(/[ ,;/]+$/, ''));
    const second = readAngle(text.slice(end));
    if (!first || !second) {
      return [];
    }
    if (first.axis === 'lng' && second.axis === 'lat') {
      return [[second, first]];
    }
    return (first.axis === 'lat' && second.axis === 'lng') || (!first.axis && !second.axis) ? [[first, second]] : [];
  });
}

function placeAt(lat: number, lng: number): CoordinatesReading {
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) {
    // Adding zero turns -0 into 0.
    return {pin: {lat: Number(lat.toFixed(6)) + 0, lng: Number(lng.toFixed(6)) + 0}};
  }
  return {problem: Math.abs(lng) <= 90 && Math.abs(lat) <= 180 ? 'swapped' : 'outOfRange'};
}

const tidy = (typed: string): string =>
  asciiDigits(fold(typed.replace(/[º˚]/g, '°').replace(/[´`]/g, "'")))
    .replaceAll('٫', '.')
    .replace(/[،、]/g, ',');

export function readCoordinates(typed: string): CoordinatesReading {
  if (typed.length > MAX_LENGTH) {
    return {problem: 'tooLong'};
  }
  const tidied = tidy(typed);
  if (/https?:\/\/|^geo:|^[a-z.]+\.[a-z]+\//.test(tidied)) {
    const place = readMapLink(tidied);
    return 'problem' in place ? place : placeAt(place.lat, place.lng);
  }
  const text = tidied.replace(/^[([ ]+|[)\] .,;]+$/g, '').replace(/north|south|east|west/g, word => word.charAt(0));
  const pairs = readPairs(text);
  const isOneAngle = readAngle(text) !== null;
  if (!pairs[0]) {
    return {problem: isOneAngle ? 'oneNumber' : 'unreadable'};
  }
  const [lat, lng] = pairs[0];
  if (isOneAngle || pairs.some(([a, b]) => a.degrees !== lat.degrees || b.degrees !== lng.degrees)) {
    return {problem: 'unclearSplit'};
  }
  const problem = lat.problem ?? lng.problem;
  return problem ? {problem} : placeAt(lat.degrees, lng.degrees);
}
