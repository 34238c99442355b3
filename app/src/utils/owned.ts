import type {RvRecord, Snapshot} from '../types';

export const ownedIn = ({records, account}: Snapshot): RvRecord[] =>
  [...records.values()].filter(({rv}) => rv.ownerId === account.me.id);
