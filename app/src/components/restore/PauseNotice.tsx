import type {ReactElement} from 'react';
import {useAccount} from '../../context/SessionContext';
import {t} from '../../i18n';
import {nameOf} from '../../utils/people';
import {Notice} from '../display/Notice';

export function PauseNotice(): ReactElement {
  const account = useAccount();
  const name = nameOf(account, account.group!.createdBy);
  return <Notice tone="warning" text={t('restore.paused', {name})} />;
}
