import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useAccount, useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {otherMembers} from '../../utils/people';
import {isTransferable} from '../../utils/transfers';
import type {ButtonProps} from '../controls/Button';
import {OnlineButton} from '../controls/OnlineButton';

interface Props extends Pick<ButtonProps, 'kind' | 'grow'> {
  ownerId: string;
  /** Called just before the form opens. */
  onOpen?: () => void;
}

/** Opens the transfer form on one member's RVs. It is absent when there is nothing to pass on, or nobody to take it. */
export function TransferSeveralButton({ownerId, onOpen, kind = 'outline', grow}: Props): ReactElement | null {
  const navigation = useNavigation();
  const account = useAccount();
  const today = useToday();
  const any = useSnapshot(({records}) => [...records.values()].some(record => isTransferable(record, ownerId, today)));
  const open = (): void => {
    onOpen?.();
    navigation.navigate('TransferForm', {ownerId});
  };
  return any && otherMembers(account).length > 0 ? (
    <OnlineButton
      testID="transfer-several"
      kind={kind}
      grow={grow}
      icon="swap-horiz"
      title={t(ownerId === account.me.id ? 'transfer.several.own' : 'transfer.several.suggest')}
      onPress={open}
    />
  ) : null;
}
