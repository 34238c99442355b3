/** What a server says of itself before anyone signs in. Its last answer is kept for a start with no network. */
import type {PublicConfig} from '@rvt/rules';
import isEqual from 'lodash/isEqual';
import type {Observable} from '../types';
import type {Platform} from '../types/platform';
import {createCall} from './http/call';
import {createCell} from './observable';
import type {Disk} from './storage/disk';

const CONFIG_KEY = 'config';

interface ConfigKeeper extends Observable<PublicConfig | null> {
  load: () => Promise<void>;
  /** Rejects when the server does not answer, or when one side is behind. */
  refresh: (serverUrl: string) => Promise<void>;
}

export function createPublicConfig(disk: Disk, platform: Platform): ConfigKeeper {
  const {subscribe, getState, set} = createCell<PublicConfig | null>(null);
  return {
    subscribe,
    getState,
    load: async () => set((await disk.get<PublicConfig>(CONFIG_KEY)) ?? null),
    async refresh(serverUrl) {
      const call = createCall(platform, serverUrl);
      const latest = await call<PublicConfig>({method: 'GET', url: '/config', expect: 'sentryDsn'});
      if (!isEqual(latest, getState())) {
        set(latest);
        await disk.write({[CONFIG_KEY]: latest}).catch(platform.reportError);
      }
    },
  };
}
