import {fromBase64} from '@exodus/bytes/base64.js';
import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import files from 'react-native-blob-util';
import type {ChosenFile} from './types';

const pathOf = (uri: string): string => decodeURIComponent(uri.replace('file://', ''));

/** Any type may be chosen, because providers label CSV and JSON files in many ways. Null when the user backs out. */
export async function chooseFile(): Promise<ChosenFile | null> {
  const [picked] = await pick({mode: 'import'}).catch((error: unknown) =>
    isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED ? [] : Promise.reject(error),
  );
  if (!picked) {
    return null;
  }
  // On iOS the picker's file is a copy already. On Android it is the user's own.
  const copies = Platform.OS === 'ios' ? [pathOf(picked.uri)] : [];
  return {
    size: picked.size ?? 0,
    async read() {
      const [copy] = await keepLocalCopy({
        files: [{uri: picked.uri, fileName: 'import'}],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error('The chosen file could not be copied');
      }
      copies.push(pathOf(copy.localUri));
      return fromBase64(await files.fs.readFile(pathOf(copy.localUri), 'base64'));
    },
    release: async () => void (await Promise.allSettled(copies.map(path => files.fs.unlink(path)))),
  };
}
