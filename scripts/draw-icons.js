// Draws the app's icon for the browser, Android and iOS: node scripts/draw-icons.js PATH_OF_CHROMIUM
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {chromium} from '@playwright/test';

const BLUE = '#1976d2';
/** A map pin with a return arrow cut out of it, on Android's canvas of 108 units. */
const MARK =
  'M54 82C46 73 33 61 33 48a21 21 0 0 1 42 0C75 61 62 73 54 82Z' +
  'M41.5 43.5l8 -7v4.5h7a8.5 8.5 0 0 1 0 17h-9v-5h9a3.5 3.5 0 0 0 0 -7h-7v4.5Z';

const inApp = file => path.join(import.meta.dirname, '../app', file);

const svg = radius => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="14 14 80 80">
  <rect x="14" y="14" width="80" height="80" rx="${radius}" fill="${BLUE}"/>
  <path d="${MARK}" fill="#fff" fill-rule="evenodd"/>
</svg>
`;

const drawable = (dp, units) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${units}" android:viewportHeight="${units}">
    <group android:translateX="${(units - 108) / 2}" android:translateY="${(units - 108) / 2}">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="${MARK}" />
    </group>
</vector>
`;

await writeFile(inApp('web/public/icon.svg'), svg(18));
await writeFile(inApp('android/app/src/main/res/drawable/ic_launcher_foreground.xml'), drawable(108, 108));
await writeFile(inApp('android/app/src/main/res/drawable/ic_notification.xml'), drawable(24, 60));

// iOS takes only a square bitmap, and rounds the corners itself. A maskable icon is square too.
const browser = await chromium.launch({executablePath: process.argv[2]});
for (const [file, size, radius] of [
  ['ios/ReturnVisitTracker/Images.xcassets/AppIcon.appiconset/icon.png', 1024, 0],
  ['web/public/apple-touch-icon.png', 180, 0],
  ['web/public/icon-maskable.png', 512, 0],
  ['web/public/icon-512.png', 512, 18],
  ['web/public/icon-192.png', 192, 18],
]) {
  const page = await browser.newPage({viewport: {width: size, height: size}});
  await page.goto(`data:image/svg+xml,${encodeURIComponent(svg(radius))}`);
  await page.screenshot({path: inApp(file), omitBackground: radius > 0});
}
await browser.close();
