import {Platform} from 'react-native';
import files from 'react-native-blob-util';
import Share from 'react-native-share';
import type {OutgoingFile} from './types';

/** Android answers as soon as an app is chosen, before that app has read the file. */
const READING_TIME_MS = Platform.OS === 'android' ? 5 * 60_000 : 0;

const folder = (): string => `${files.fs.dirs.CacheDir}/shared`;
/** It rejects when there is nothing to remove. */
const remove = (path: string): Promise<void> => files.fs.unlink(path).catch(() => undefined);

/** For the app's start: the phone may have ended the app before a shared file's time was up. */
export const removeSharedFiles = (): Promise<void> => remove(folder());

/** Hands a file to the user through the share sheet, and removes it afterwards. Closing the sheet is no failure. */
export async function shareFile({name, mimeType, text}: OutgoingFile): Promise<void> {
  const own = `${folder()}/${Date.now()}`;
  try {
    await files.fs.mkdir(own);
    await files.fs.writeFile(`${own}/${name}`, text, 'utf8');
    await Share.open({url: `file://${own}/${name}`, type: mimeType, failOnCancel: false});
  } finally {
    setTimeout(() => void remove(own), READING_TIME_MS);
  }
}
