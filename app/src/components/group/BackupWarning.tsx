import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useAccount, useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {isAdmin} from '../../utils/people';
import {Notice} from '../display/Notice';
import {Card} from '../layout/Card';

export function BackupWarning(): ReactElement | null {
  const {online} = useSession();
  const enabled = isAdmin(useAccount());
  const {data: failing} = useQuery({queryKey: ['backups'], queryFn: online.areBackupsFailing, enabled});
  return enabled && failing ? (
    <Card testID="backups-failing">
      <Notice tone="warning" text={t('room.backupsFailing')} live />
    </Card>
  ) : null;
}
