import {t} from '../i18n';

const FORMS = ['th', 'st', 'nd', 'rd'] as const;

/** "1st", "12th", "23rd". Hermes has no `Intl.PluralRules`, which i18next's own ordinals need. */
export function ordinal(number: number): string {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return t(`list.ordinal.${(!isTeen && FORMS[number % 10]) || 'th'}`, {number});
}
