/** Format 1 named a folder `<server URL> <email> `, and called a change that a restored server lacks `held`. */
import groupBy from 'lodash/groupBy';
import type {Disk} from './disk';
import {folderFor, folderOf} from './folders';
import type {StepTools} from './formats';

const MOST_KEYS_AT_ONCE = 500;

const renameState = (value: {state?: string}): object =>
  value.state === 'held' ? {...value, state: 'queued', resent: 'seen'} : value;

/** Each batch is copied and then removed. Batches shrink to fit, so room for one more record is enough. */
async function move(disk: Disk, keys: string[], renamed: (key: string) => string): Promise<void> {
  let size = MOST_KEYS_AT_ONCE;
  while (keys.length > 0) {
    const batch = keys.slice(0, size);
    const copies = [...(await disk.read(batch))].map(([key, value]) => [renamed(key), renameState(value as object)]);
    try {
      await disk.write(Object.fromEntries(copies));
    } catch (error) {
      if (batch.length === 1) {
        throw error;
      }
      size = Math.ceil(batch.length / 2);
      continue;
    }
    await disk.remove(keys.splice(0, size));
  }
}

export async function toFormat2({disk, keychain, newId}: StepTools): Promise<void> {
  const oldKeys = (await disk.keys()).filter(key => /^https?:\/\//.test(key));
  for (const [oldName, keys] of Object.entries(groupBy(oldKeys, folderOf))) {
    const [serverUrl, email] = oldName.split(' ') as [string, string];
    const name = await folderFor(disk, {serverUrl, email}, newId);
    // These come before the move, after which a second run would not find the old name.
    const secret = JSON.parse((await keychain.read()) ?? '{}');
    if (secret.account === oldName) {
      await keychain.write(JSON.stringify({...secret, account: name}));
    }
    if ((await disk.get('user')) === oldName) {
      await disk.write({user: name});
    }
    await move(disk, keys, key => name + key.slice(oldName.length));
  }
}
