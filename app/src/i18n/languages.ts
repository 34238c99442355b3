import type {Language} from './types';

/** One line for each language besides English. The browser's build turns each into a file of its own. */
export const TRANSLATIONS: Record<string, Language> = {
  es: {name: 'Español', load: () => import('./es')},
  'pt-BR': {name: 'Português', load: () => import('./pt-BR')},
  fr: {name: 'Français', load: () => import('./fr')},
  de: {name: 'Deutsch', load: () => import('./de')},
  ru: {name: 'Русский', load: () => import('./ru')},
  'zh-Hans': {name: '简体中文', load: () => import('./zh-Hans')},
  ar: {name: 'العربية', load: () => import('./ar')},
};
