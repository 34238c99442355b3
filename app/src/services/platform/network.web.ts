import {createCell} from '../observable';

export const fixedServerUrl: string | null = window.location.origin;

export const connected = createCell(navigator.onLine);

// In Chromium, NetInfo watches only `navigator.connection` and ignores these two events.
window.addEventListener('online', () => connected.set(true));
window.addEventListener('offline', () => connected.set(false));
