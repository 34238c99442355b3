import type {Preferences} from '../../types/services';
import {createCell} from '../observable';
import type {Disk, Values} from './disk';

export const PREFERENCES_KEY = 'preferences';

export function createPreferences(disk: Pick<Disk, 'write'>): Preferences & {load: (stored: Values) => void} {
  const choices = createCell<Record<string, unknown>>({});
  let loaded = false;
  return {
    subscribe: choices.subscribe,
    getState: choices.getState,
    load(stored) {
      choices.set({...(stored.get(PREFERENCES_KEY) as object | undefined), ...choices.getState()});
      loaded = true;
    },
    async set(name, value) {
      choices.set({...choices.getState(), [name]: value});
      // Until the stored choices have been read, a write would replace them.
      if (loaded) {
        await disk.write({[PREFERENCES_KEY]: choices.getState()});
      }
    },
  };
}
