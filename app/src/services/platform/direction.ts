import {I18nManager} from 'react-native';
import type {Voice} from '../../i18n';

/** A phone settles this as the app starts. */
export const isLaidOutRightToLeft = (): boolean => I18nManager.isRTL;

/** A phone turns `left` round with the layout, and by default would follow each text's own script. */
export const ALIGN_START = 'left';

export function showLanguage({isRightToLeft}: Voice): void {
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
}
