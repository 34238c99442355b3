import type {OutgoingFile} from './types';

/** Safari reads the address only after the user has agreed to the download. */
const READING_TIME_MS = 60_000;

export const removeSharedFiles = async (): Promise<void> => undefined;

export async function shareFile({name, mimeType, text}: OutgoingFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], {type: `${mimeType};charset=utf-8`}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), READING_TIME_MS);
}
