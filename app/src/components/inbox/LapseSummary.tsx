import {useNavigation} from '@react-navigation/native';
import type {ReturnVisit} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {Lapse} from '../../services/inbox/item';
import {isMine} from '../../utils/people';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {describeLapse} from './describeLapse';

export function LapseSummary({status, only}: {status: Lapse; only?: ReturnVisit}): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const today = useToday();
  return (
    <>
      <Text>{only ? describeLapse(only, account, today) : t(`inbox.lapse.several.${status}`)}</Text>
      {/* A list of another's one return visit would hold nothing more than this card. */}
      {(!only || isMine(only, account.me.id)) && (
        <Button
          testID={`open-${status}`}
          kind="outline"
          title={t('inbox.lapse.open')}
          onPress={() => navigation.navigate('Lapsed', {status})}
        />
      )}
    </>
  );
}
