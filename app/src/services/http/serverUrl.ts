import {problem} from '@rvt/rules';
import {Failure} from '../failure';

// React Native's URL class validates nothing, so the address is matched here.
const ADDRESS =
  /^(?:(https?)(?::\/*|\/\/))?([\p{L}\d_-]+(?:\.[\p{L}\d_-]+)*|\[[\da-f:]+\])\.?(?::(\d{1,5}))?(\/[^\s?#]*)?(?:[?#]\S*)?$/iu;

const ON_THIS_DEVICE = /^http:\/\/(([^/]+\.)?localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/|$)/;

const DEFAULT_PORTS: Record<string, number> = {http: 80, https: 443};

/** One spelling for each server, however it was typed or pasted; null when the text is no web address. */
export function parseServerUrl(typed: string): string | null {
  const [, typedScheme = 'https', host, typedPort, path = ''] = ADDRESS.exec(typed.normalize('NFKC').trim()) ?? [];
  const scheme = typedScheme.toLowerCase();
  const port = Number(typedPort ?? DEFAULT_PORTS[scheme]);
  if (!host || /^https?$/i.test(host) || port < 1 || port > 65_535) {
    return null;
  }
  return `${scheme}://${host.toLowerCase()}${port === DEFAULT_PORTS[scheme] ? '' : `:${port}`}${path.replace(/\/+$/, '')}`;
}

export function serverUrlFrom(typed: string): string {
  const serverUrl = parseServerUrl(typed);
  if (serverUrl === null) {
    throw new Failure('refused', problem('invalid.server_url', {field: 'serverUrl'}));
  }
  // Nothing may cross a network in the clear, and a phone's own refusal would read as "offline".
  if (serverUrl.startsWith('http:') && !ON_THIS_DEVICE.test(serverUrl)) {
    throw new Failure('refused', problem('https_required', {field: 'serverUrl'}));
  }
  return serverUrl;
}
