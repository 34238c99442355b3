import {existsSync} from 'node:fs';
import path from 'node:path';

const onPath = (name: string): string[] =>
  (process.env.PATH ?? '').split(path.delimiter).map(folder => path.join(folder, name));

export const chromiumPath =
  process.env.CHROMIUM ?? ['chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath).find(existsSync);

export const launchOptions = {executablePath: chromiumPath, args: ['--disable-gpu', '--disable-quic']};

export const PHONE = {viewport: {width: 390, height: 844}, hasTouch: true, locale: 'en-GB', timezoneId: 'UTC'};
