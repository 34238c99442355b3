import {en} from '../../app/src/i18n/en/index.ts';
import {TRANSLATIONS} from '../../app/src/i18n/languages.ts';

export {en};

/** Every language but English, loaded. */
export const translations: {tag: string; name: string; words: typeof en}[] = [];
for (const [tag, {name}] of Object.entries(TRANSLATIONS)) {
  // By its path, since tsx cannot follow an import() from inside the app's CommonJS.
  translations.push({tag, name, words: {...(await import(/* @vite-ignore */ `../../app/src/i18n/${tag}/index.ts`))}});
}
