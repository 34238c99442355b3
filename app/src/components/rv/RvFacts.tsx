import {fold, PROGRESS_STAGES, statusOn} from '@rvt/rules';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {GAP} from '../../theme';
import type {RvRecord} from '../../types';
import {languageName, usualLanguage} from '../../utils/languages';
import {pinAt} from '../../utils/pins';
import {describeTimes} from '../../utils/week';
import {CopyButton} from '../controls/CopyButton';
import {Fact} from '../display/Fact';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {PinView} from '../pin/PinView';
import {ContactLinks} from './ContactLinks';
import {StatusBadge} from './StatusBadge';

/** Where and when to call. */
export function RvFacts({record: {rv}}: {record: RvRecord}): ReactElement {
  const account = useAccount();
  const addressNamesArea = rv.locationText.split(',').some(part => fold(part.trim()) === fold(rv.area ?? ''));
  const stage = t('rv.detail.stage', {
    stage: t(`common.stage.${rv.progressStage}`),
    step: PROGRESS_STAGES.indexOf(rv.progressStage) + 1,
    steps: PROGRESS_STAGES.length,
  });
  return (
    <Card testID="facts">
      <View style={styles.address}>
        <View style={styles.fill}>
          <Fact icon="place" label={t('rv.field.locationText')} text={rv.locationText} />
        </View>
        <View style={styles.overhang}>
          <CopyButton text={rv.locationText} label={t('door.record.copyAddress')} />
        </View>
      </View>
      {!addressNamesArea && <Fact icon="map" label={t('rv.field.area')} text={rv.area} />}
      {rv.contact ? <ContactLinks contact={rv.contact} /> : null}
      <Fact icon="schedule" label={t('rv.field.bestTimes')} text={describeTimes(rv.bestTimes).join('\n')} />
      {rv.language !== usualLanguage(account) && (
        <Fact icon="translate" label={t('rv.field.language')} text={languageName(rv.language)} />
      )}
      <Cluster style={styles.ends}>
        <Fact icon="trending-up" text={t('common.labelled', {label: t('rv.field.progressStage'), value: stage})} />
        <StatusBadge status={statusOn(rv, useToday())} />
      </Cluster>
    </Card>
  );
}

/** The notes and the map can be long, so they stand below the interest. */
export function RvLongFacts({record: {rv}}: {record: RvRecord}): ReactElement | null {
  const pin = pinAt(rv.lat, rv.lng);
  return rv.notes || pin ? (
    <Card testID="long-facts">
      <Fact icon="notes" label={t('rv.field.notes')} text={rv.notes} />
      {pin && <PinView pin={pin} />}
    </Card>
  ) : null;
}

const styles = StyleSheet.create({
  address: {flexDirection: 'row', alignItems: 'flex-start', gap: GAP},
  fill: {flex: 1},
  overhang: {margin: -12, marginBottom: -GAP / 2},
  ends: {justifyContent: 'space-between'},
});
