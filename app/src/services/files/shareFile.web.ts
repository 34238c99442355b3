import type {OutgoingFile} from './types';
import {DOUBLE_TAP_MS} from '../../utils/doubleTap';

/** Safari reads the address only after the user has agreed to the download. */
const READING_TIME_MS = 60_000;

/** No share sheet covers the button here, so a double tap would leave two copies. */
const justSaved = new Set<string>();

export const removeSharedFiles = async (): Promise<void> => undefined;

export async function shareFile({name, mimeType, text}: OutgoingFile): Promise<void> {
  if (justSaved.has(name)) {
    return;
  }
  justSaved.add(name);
  setTimeout(() => justSaved.delete(name), DOUBLE_TAP_MS);
  const href = URL.createObjectURL(new Blob([text], {type: `${mimeType};charset=utf-8`}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), READING_TIME_MS);
}
