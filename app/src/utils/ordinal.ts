import {t} from '../i18n';

/** "1st", "12th", "23rd". */
export const ordinal = (count: number): string => t('list.place', {count, ordinal: true});
