import type {ReactElement} from 'react';
import {useAccount, useSnapshot} from '../../context/SessionContext';
import {t} from '../../i18n';
import {isPaused} from '../../services/restore/pause';
import type {Account} from '../../types';
import type {KnownGroup} from '../../types/restore';
import {Notice} from '../display/Notice';

function wordsFor(account: Account, knew: KnownGroup | null): string | null {
  const {me, group} = account;
  const paused = group !== null && isPaused(account);
  if (paused && group.id !== knew?.id) {
    return t('restore.leftGroup', {name: group.name});
  }
  if (knew && knew.id !== group?.id) {
    return t('restore.lostGroup');
  }
  if (!knew || !paused || knew.createdBy === group.createdBy) {
    return null;
  }
  const name = knew.members.find(({id}) => id === knew.createdBy)?.displayName ?? t('restore.member');
  return knew.createdBy === me.id ? t('restore.wasAdmin') : t('restore.otherAdmin', {name});
}

/** Where the restore has changed this user's group, or its admin. */
export function GroupNews(): ReactElement | null {
  const account = useAccount();
  const knew = useSnapshot(({restore}) => restore.knew);
  const words = knew === undefined ? null : wordsFor(account, knew);
  return words === null ? null : <Notice tone="warning" text={words} />;
}
