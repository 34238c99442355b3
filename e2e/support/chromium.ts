import {existsSync} from 'node:fs';
import path from 'node:path';

const onPath = (name: string): string[] =>
  (process.env.PATH ?? '').split(path.delimiter).map(folder => path.join(folder, name));

export const chromiumPath =
  process.env.CHROMIUM ?? ['chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath).find(existsSync);

/** The same engine without the browser's own windows, which cost as much as a page each time a test opens one. */
const shellPath = process.env.CHROMIUM ?? onPath('chromium-headless-shell').find(existsSync);

export const launchOptions = {executablePath: shellPath ?? chromiumPath, args: ['--disable-gpu', '--disable-quic']};

export const PHONE = {viewport: {width: 390, height: 844}, hasTouch: true, locale: 'en-GB', timezoneId: 'UTC'};
