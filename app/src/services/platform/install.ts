import type {Observable} from '../../types';
import {createCell} from '../observable';

/** Opens the browser's own question about installing the app. Null where there is nothing to install. */
export const installPrompt: Observable<(() => void) | null> = createCell(null);

/** In Safari on an iPhone or iPad, which has no such question, and shares no storage with the installed app. */
export const installsByHand: boolean = false;
