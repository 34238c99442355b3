import {common} from './en/common';

/** Enough to wait, or to fail, before any language has arrived. */
export const englishAtStart = {common};

/** The service worker keeps it with the app, so it is there when no other language can be had. */
export const loadEnglish = async (): Promise<object> => (await import('./en')).en;
