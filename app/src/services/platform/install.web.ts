import {createCell} from '../observable';

export const installPrompt = createCell<(() => void) | null>(null);

/** An iPad calls itself a Macintosh. `standalone` is true once the app is opened from the Home Screen. */
export const installsByHand: boolean =
  navigator.maxTouchPoints > 0 &&
  /iPhone|iPad|Macintosh/.test(navigator.userAgent) &&
  !(navigator as {standalone?: boolean}).standalone;

addEventListener('beforeinstallprompt', event => {
  // The browser's own offer would come before the user has seen what the app is for.
  event.preventDefault();
  installPrompt.set(() => {
    installPrompt.set(null);
    void (event as Event & {prompt: () => Promise<unknown>}).prompt();
  });
});

addEventListener('appinstalled', () => installPrompt.set(null));
