import {useNavigation} from '@react-navigation/native';
import type {Transfer} from '@rvt/rules';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRecord} from '../../context/SessionContext';
import {t} from '../../i18n';
import {isIntroduced} from '../../utils/transfers';
import {Button, type ButtonProps} from '../controls/Button';
import {Badge} from '../display/Badge';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';
import {Row} from '../layout/Row';

export function IntroductionButton({
  transfer: {id, rvId},
  ...look
}: {transfer: Transfer} & Pick<ButtonProps, 'kind' | 'grow' | 'label'>): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      {...look}
      testID="log-introduction"
      title={t('transfer.logIntroduction')}
      onPress={() => navigation.navigate('LogVisit', {rvId, transferId: id})}
    />
  );
}

/** One RV among several that are being handed over. */
export function TransferRow({transfer, toIntroduce}: {transfer: Transfer; toIntroduce: boolean}): ReactElement | null {
  const navigation = useNavigation();
  const record = useRecord(transfer.rvId);
  if (!record) {
    return null;
  }
  const {id, alias, locationText} = record.rv;
  return (
    <Cluster testID="transfer-row">
      <View style={styles.person}>
        <Row label={alias} onPress={() => navigation.navigate('RvDetail', {rvId: id})}>
          <Text variant="small" tone="secondary">
            {locationText}
          </Text>
        </Row>
      </View>
      {toIntroduce &&
        (isIntroduced(transfer, record) ? (
          <Badge tone="success" text={t('transfer.introduced')} />
        ) : (
          <IntroductionButton kind="outline" transfer={transfer} label={t('transfer.logIntroductionTo', {alias})} />
        ))}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  person: {flexGrow: 1, flexBasis: 150, maxWidth: '100%'},
});
