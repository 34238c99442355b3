/** Backups encrypted with age (age-encryption.org), to keys whose secret half the server never holds. */
import {readFile} from 'node:fs/promises';
import {ReadableStream} from 'node:stream/web';
import {Decrypter, Encrypter, Stanza, type Identity} from 'age-encryption';
import {OperatorError} from '../operator-error.ts';

export type Bytes = AsyncIterable<Uint8Array>;
export type SecretKey = string | Identity;

export const AGE_MAGIC = 'age-encryption.org/v1\n';
/** A first stanza that age skips. It tells our files from other encrypted ones, without a key. */
const LABEL = 'return-visit-tracker-backup';
export const ENCRYPTED_START = `${AGE_MAGIC}-> ${LABEL}\n`;

export function isPublicKey(key: string): boolean {
  try {
    new Encrypter().addRecipient(key);
    return true;
  } catch {
    return false;
  }
}

/** `readBack` opens this one file and no other, so it can be verified. It lives only in memory. */
export function encryptionTo(publicKeys: string[]): {encrypt: (plain: Bytes) => Bytes; readBack: SecretKey} {
  let fileKey: Uint8Array | null = null;
  const encrypter = new Encrypter();
  encrypter.addRecipient({
    wrapFileKey(key) {
      fileKey = key;
      return [new Stanza([LABEL], new Uint8Array())];
    },
  });
  publicKeys.forEach(key => encrypter.addRecipient(key));
  return {
    async *encrypt(plain) {
      yield* await encrypter.encrypt(ReadableStream.from(plain));
    },
    readBack: {unwrapFileKey: () => fileKey},
  };
}

export async function* decrypt(encrypted: Bytes, secretKeys: SecretKey[], file: string): Bytes {
  if (secretKeys.length === 0) {
    throw new OperatorError(
      `${file} is encrypted. Name the file with its secret key: restore --identity KEY_FILE FILE`,
    );
  }
  const decrypter = new Decrypter();
  secretKeys.forEach(key => decrypter.addIdentity(key));
  yield* await decrypter.decrypt(ReadableStream.from(encrypted)).catch((error: Error) => {
    throw error.message.startsWith('no identity matched')
      ? new OperatorError(`${file} was encrypted to another key. Nothing was changed.`)
      : error;
  });
}

/** Reads what age-keygen writes. No message quotes the file. */
export async function readSecretKeys(identityFile: string): Promise<string[]> {
  const text = await readFile(identityFile, 'utf8').catch((error: Error) => {
    throw new OperatorError(`The identity file cannot be read: ${error.message}.`);
  });
  const keys = text.match(/AGE-SECRET-KEY-\S+/g);
  try {
    keys!.forEach(key => new Decrypter().addIdentity(key));
    return keys!;
  } catch {
    throw new OperatorError(`${identityFile} must hold a whole secret key (AGE-SECRET-KEY-…), as age-keygen wrote it.`);
  }
}
