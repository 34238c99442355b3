import {createInstance} from 'i18next';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // React escapes what it shows, and a user's text must never be read as a template.
  interpolation: {escapeValue: false, skipOnVariables: true},
});

export const t = i18n.t;
