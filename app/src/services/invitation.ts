/** The link that brings a newcomer to a server and a group. */
import {parseServerUrl} from './http/serverUrl';

export interface Invitation {
  serverUrl: string;
  joinCode: string;
  /** The user has been shown it, so it need not interrupt them again. */
  offered?: boolean;
}

/** The code is in the fragment, which reaches no server's log. */
export const linkOf = ({serverUrl, joinCode}: Invitation): string => `${serverUrl}/#join=${joinCode}`;

/** Finds the link in whatever was opened or pasted, a whole message included. */
export function invitationIn(text: string): Invitation | null {
  const [, address = '', code] = /(?:^|[\s<("])([^\s<("#]*)#join=([a-z\d]{8})/i.exec(text) ?? [];
  const serverUrl = parseServerUrl(address.replace(/^returnvisits:/i, 'https:'));
  return serverUrl && code ? {serverUrl, joinCode: code.toUpperCase()} : null;
}

export const joinCodeIn = (text: string): string => invitationIn(text)?.joinCode ?? text.trim();

export const hostOf = (serverUrl: string): string => serverUrl.replace(/^https?:\/\//, '');

export const spacedCode = (joinCode: string): string => joinCode.replace(/^(\w{4})(\w{4})$/, '$1 $2');
