/** The place in a map app's link, which is given in lower case. */

type LinkReading = {lat: number; lng: number} | {problem: 'linkWithoutPlace' | 'routeWithoutEnd'};

/** A link can hold both a marked place and the centre of the view, so the marks come first. */
const PLACE_IN_LINK = [
  /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:[?&](?:q|query|coordinate)=(?:loc:)?|\/(?:search|place)\/)(-?[\d.]+),[+ ]?(-?[\d.]+)/,
  // "geo:0,0" stands for no place, before an address.
  /(?:\/@|[?&]ll=|geo:(?!0,0\?))(-?[\d.]+),(-?[\d.]+)/,
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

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
function readStop(stop: string, link: string): LinkReading {
  const [, lat, lng] = /^(?:loc:|ll\.|pos\.)?'?(-?[\d.]+)[,_][+ ]?(-?[\d.]+)(?:['_]|[+ ]?\(|$)/.exec(stop) ?? [];
  if (lat) {
    return {lat: Number(lat), lng: Number(lng)};
  }
  // Google gives a named stop's position, longitude first. Only the last stop's ends the list of stops.
  const [, east, north] = /!2m2!1d(-?[\d.]+)!2d(-?[\d.]+)(?:!3e\d)?(?:[?&#]|$)/.exec(link) ?? [];
  return stop && north ? {lat: Number(north), lng: Number(east)} : {problem: 'routeWithoutEnd'};
}

export function readMapLink(link: string): LinkReading {
  const text = link.replaceAll('%2c', ',').replaceAll('%20', ' ').replaceAll('%3b', ';').replaceAll('%27', "'");
  const stop = lastStop(text);
  if (stop !== undefined) {
    return readStop(stop, text);
  }
  const place = PLACE_IN_LINK.map(pattern => pattern.exec(text)).find(Boolean);
  return place ? {lat: Number(place[1]), lng: Number(place[2])} : {problem: 'linkWithoutPlace'};
}
