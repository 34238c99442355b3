import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {explain} from '../../services/explain';
import {Button} from '../controls/Button';
import {OnlineButton} from '../controls/OnlineButton';
import {Notice} from '../display/Notice';
import {Spinner} from '../display/Spinner';
import {Card} from '../layout/Card';
import {DeviceRow} from './DeviceRow';

/** Someone who has lost a phone watches for it to say that it is erased. */
const REFRESH_MS = 10_000;

export function DevicesCard(): ReactElement {
  const {devices, online} = useSession();
  const {confirm, tell} = useDialogs();
  const list = useQuery({queryKey: ['devices'], queryFn: devices.list, refetchInterval: REFRESH_MS, gcTime: 0});

  const signOutOthers = async (): Promise<void> => {
    const sure = await confirm({
      title: t('account.signOut.othersTitle'),
      message: t('account.signOut.othersMessage'),
      action: t('account.signOut.othersAction'),
    });
    if (sure) {
      await online.signOutOtherDevices();
      await list.refetch();
      tell({title: t('account.signOut.othersDone')});
    }
  };

  return (
    <Card title={t('safety.devices.title')} icon="devices">
      {list.isPending && <Spinner />}
      {list.isError && (
        <>
          <Notice tone="warning" text={explain(list.error)} />
          <Button kind="outline" title={t('common.tryAgain')} busy={list.isFetching} onPress={list.refetch} />
        </>
      )}
      {list.data?.map(device => (
        <DeviceRow key={device.id} device={device} onChanged={list.refetch} />
      ))}
      {list.data?.some(({current, state}) => !current && state === 'signedIn') && (
        <OnlineButton kind="outline" icon="logout" title={t('account.signOut.others')} onPress={signOutOthers} />
      )}
    </Card>
  );
}
