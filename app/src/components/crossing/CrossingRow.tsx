import {useNavigation} from '@react-navigation/native';
import {fingerprintOf, type Day} from '@rvt/rules';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDialogs} from '../../context/DialogContext';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useWrite} from '../../hooks/useWrite';
import {t} from '../../i18n';
import {GAP} from '../../theme';
import type {Account} from '../../types';
import {settling, standingText, type Crossing} from '../../utils/crossings';
import {formatDay, formatInstant} from '../../utils/dates';
import {labelOf} from '../../utils/describeChange';
import {isOverseer} from '../../utils/people';
import {Button} from '../controls/Button';
import {Labelled} from '../display/Labelled';
import {Row} from '../layout/Row';

export function nameCrossing({entity, row, kept}: Crossing, today: Day): string {
  const field = labelOf(entity, kept.field);
  if (entity === 'visit') {
    return t('crossing.ofVisit', {field, day: formatDay(row.visitedAt, today)});
  }
  return entity === 'interventionNote' ? t('crossing.ofNote') : field;
}

/** Only its author rewrites a visit or a note. */
function mayRewrite({entity, row}: Crossing, account: Account, tends: boolean): boolean {
  switch (entity) {
    case 'returnVisit':
      return tends;
    case 'visit':
      return tends && row.publisherId === account.me.id;
    case 'interventionNote':
      return isOverseer(account) && row.overseerId === account.me.id;
    case 'user':
      return true;
  }
}

const rvIdOf = ({entity, row}: Crossing): string | undefined =>
  entity === 'user' ? undefined : entity === 'returnVisit' ? row.id : row.rvId;

export function CrossingRow({crossing, tends}: {crossing: Crossing; tends: boolean}): ReactElement {
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const write = useWrite();
  const today = useToday();
  const rewrites = mayRewrite(crossing, useAccount(), tends);
  const {row, kept} = crossing;
  const standing = standingText(crossing);

  const settle = async (how: 'keep' | 'letGo'): Promise<void> => {
    const sure = await confirm({
      title: t(`crossing.${how}Title`),
      message: t(`crossing.${how}Message`),
      action: t(`crossing.${how}Action`),
      destructive: how === 'letGo',
    });
    if (sure) {
      await write(settling(crossing, how === 'keep' ? kept.text : undefined));
    }
  };
  const merge = (): void =>
    navigation.navigate('MergeText', {
      rvId: rvIdOf(crossing),
      fingerprint: fingerprintOf(row.id, kept.field, kept.text),
    });

  return (
    <Row testID="crossing" label={nameCrossing(crossing, today)}>
      <Labelled label={t('crossing.standing')} text={standing || t('crossing.empty')} />
      <Labelled tone="warning" label={t('crossing.other', {when: formatInstant(kept.at, today)})} text={kept.text} />
      {(rewrites || tends) && (
        <View style={styles.choices}>
          {rewrites && standing !== '' && (
            <Button testID="merge" kind="outline" title={t('crossing.merge')} onPress={merge} />
          )}
          {rewrites && (
            <Button testID="keep" kind="outline" title={t('crossing.keep')} onPress={() => settle('keep')} />
          )}
          <Button testID="let-go" kind="outline" title={t('crossing.letGo')} onPress={() => settle('letGo')} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  choices: {gap: 8, marginTop: GAP / 2},
});
