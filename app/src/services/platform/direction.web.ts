import {t, voice, type Voice} from '../../i18n';

export const isLaidOutRightToLeft = (): boolean => voice.getState().isRightToLeft;

export const ALIGN_START = 'start';

export function showLanguage({language, isRightToLeft}: Voice): void {
  Object.assign(document.documentElement, {lang: language, dir: isRightToLeft ? 'rtl' : 'ltr'});
  document.title = t('common.appName');
  const manifest = language === 'en' ? 'manifest' : `manifest-${language}`;
  document.querySelector('link[rel=manifest]')?.setAttribute('href', `/${manifest}.webmanifest`);
}
