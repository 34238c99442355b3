/** What a device says of itself when it signs in or refreshes. It is in headers, which a server of any version accepts. */
import {unescape} from 'node:querystring';
import {DEVICE_KEY_HEADER, DEVICE_NAME_HEADER} from '@rvt/rules';
import Bowser from 'bowser';
import type {FastifyRequest} from 'fastify';

const NAME_LENGTH = 60;
/** Longer than any browser's, and short enough for the parser's patterns. */
const USER_AGENT_LENGTH = 300;

export interface DeviceIdentity {
  key?: string;
  name: string;
}

/** Such as "Firefox · Windows". No version is kept, and a program that is no browser gets no name. */
function browserIn(userAgent: string): string {
  const {browser, os, platform} = Bowser.parse(userAgent.slice(0, USER_AGENT_LENGTH));
  return os.name ? [browser.name, os.name === 'iOS' ? platform.model : os.name].filter(Boolean).join(' · ') : '';
}

export function identityOf({headers}: FastifyRequest): DeviceIdentity {
  const [key, given] = [headers[DEVICE_KEY_HEADER], headers[DEVICE_NAME_HEADER]] as (string | undefined)[];
  const name = given ? unescape(given) : browserIn(headers['user-agent'] || ' ');
  const printable = name.replace(/[\p{Cc}\p{Bidi_Control}]/gu, '').trim();
  return {key: key || undefined, name: [...printable].slice(0, NAME_LENGTH).join('')};
}
