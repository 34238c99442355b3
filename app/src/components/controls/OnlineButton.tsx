import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useSyncStatus} from '../../context/SessionContext';
import {t} from '../../i18n';
import {Button, type ButtonProps} from './Button';

interface Props extends Omit<ButtonProps, 'onPress'> {
  onPress: () => unknown;
}

/**
 * A button whose work needs the server. It spins while the work runs and shows why it failed. Offline it says so,
 * yet can still be tried, since the phone may be wrong about that.
 */
export function OnlineButton({title, icon, onPress, busy, ...props}: Props): ReactElement {
  const offline = useSyncStatus().phase === 'offline';
  const work = useMutation({mutationFn: async () => onPress(), onError: useDialogs().showFailure});
  return (
    <Button
      {...props}
      title={offline ? t('common.needsConnection', {title}) : title}
      icon={offline ? 'cloud-off' : icon}
      busy={busy || work.isPending}
      onPress={work.mutate}
    />
  );
}
