import type {Snapshot} from '../../types';
import type {RestoreNews} from '../../types/restore';
import {deletedButBack} from './deletions';
import type {Keepsake} from './keepsake';

export function newsOf(keepsake: Keepsake, records: Snapshot['records'], myId: string): RestoreNews {
  const {news, knew, account} = keepsake.state;
  return {
    unread: false,
    backupAt: null,
    sentAgain: [],
    ...news,
    back: deletedButBack(keepsake, records, myId),
    knew,
    unsettled: account !== undefined || keepsake.remnants.size > 0,
  };
}
