/** Reads a place as people type it, or paste it from a map app. */
import {fold} from './fold.ts';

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

/** A link can hold both a marked place and the centre of the view, so the marks come first. */
const PLACE_IN_LINK = [
  /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:[?&](?:q|query|coordinate)=(?:loc:)?|\/(?:search|place)\/)(-?[\d.]+),[+ ]?(-?[\d.]+)/,
  // "geo:0,0" stands for no place, before an address.
  /(?:\/@|[?&]ll=|geo:(?!0,0\?))(-?[\d.]+),(-?[\d.]+)/,
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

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

/** The last stop of a route as the link names it, or undefined for a link that gives no directions. */
function lastStop(link: string): string | undefined {
  const [, named] = /[?&](?:daddr|destination|route|rtext|rtp|to)=([^&#]*)/.exec(link) ?? [];
  if (named !== undefined) {
    return named.split(/[+ ]to:|[;~]/).at(-1);
  }
  const [isRoute, path] = /\/dir(?:ections)?(?=[/?#]|$)([^?#]*)|[?&](?:saddr|origin)=/.exec(link) ?? [];
  // The path is /start/stop/stop, and a stop that was left blank is an empty step.
  const stops = (path ?? '')
    .replace(/\/(@|data=|am=).*|\/$/, '')
    .split('/')
    .slice(2);
  return isRoute && (stops.at(-1) ?? '');
}

/** A route's link also holds its start and the centre of the view, and neither is the door. */
function readStop(stop: string, link: string): CoordinatesReading {
  const [, lat, lng] = /^(?:loc:|ll\.|pos\.)?'?(-?[\d.]+)[,_][+ ]?(-?[\d.]+)(?:['_]|[+ ]?\(|$)/.exec(stop) ?? [];
  if (lat) {
    return placeAt(Number(lat), Number(lng));
  }
  // Google gives a named stop's position, longitude first. Only the last stop's ends the list of stops.
  const [, east, north] = /!2m2!1d(-?[\d.]+)!2d(-?[\d.]+)(?:!3e\d)?(?:[?&#]|$)/.exec(link) ?? [];
  return stop && north ? placeAt(Number(north), Number(east)) : {problem: 'routeWithoutEnd'};
}

function readLink(link: string): CoordinatesReading {
  const text = link.replaceAll('%2c', ',').replaceAll('%20', ' ').replaceAll('%3b', ';').replaceAll('%27', "'");
  const stop = lastStop(text);
  if (stop !== undefined) {
    return readStop(stop, text);
  }
  const place = PLACE_IN_LINK.map(pattern => pattern.exec(text)).find(Boolean);
  return place ? placeAt(Number(place[1]), Number(place[2])) : {problem: 'linkWithoutPlace'};
}

const tidy = (typed: string): string =>
  fold(typed.replace(/[º˚]/g, '°').replace(/[´`]/g, "'"))
    // Arabic and Persian digits end in their value.
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replaceAll('٫', '.')
    .replace(/[،、]/g, ',');

export function readCoordinates(typed: string): CoordinatesReading {
  if (typed.length > MAX_LENGTH) {
    return {problem: 'tooLong'};
  }
  const tidied = tidy(typed);
  if (/https?:\/\/|^geo:|^[a-z.]+\.[a-z]+\//.test(tidied)) {
    return readLink(tidied);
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
