import {dueState, PROGRESS_STAGES, statusOn} from '@rvt/rules';
import type {ReactElement} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {useDialogs} from '../../context/DialogContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {languageName} from '../../utils/languages';
import {describeNextVisit} from '../../utils/nextVisit';
import {dialLink} from '../../utils/phoneNumber';
import {pinAt} from '../../utils/pins';
import {describeTimes} from '../../utils/week';
import {Button} from '../controls/Button';
import {Fact} from '../display/Fact';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {PinView} from '../pin/PinView';
import {PendingMark} from '../sync/PendingMark';
import {StatusBadge} from './StatusBadge';

function Contact({contact}: {contact: string}): ReactElement {
  const {tell} = useDialogs();
  const link = dialLink(contact);
  return link === null ? (
    <Fact icon="call" label={t('rv.field.contact')} text={contact} />
  ) : (
    <Button
      testID="call"
      kind="outline"
      icon="call"
      title={contact}
      label={t('rv.detail.call', {number: contact})}
      onPress={() => Linking.openURL(link).catch(() => tell({title: t('rv.detail.cannotCall')}))}
    />
  );
}

export function RvFacts({record: {rv, pending}}: {record: RvRecord}): ReactElement {
  const today = useToday();
  const pin = pinAt(rv.lat, rv.lng);
  const stage = t('rv.detail.stage', {
    stage: t(`common.stage.${rv.progressStage}`),
    step: PROGRESS_STAGES.indexOf(rv.progressStage) + 1,
    steps: PROGRESS_STAGES.length,
  });
  return (
    <Card testID="facts">
      {/* On the title's line, so that a mark which comes and goes moves nothing under a finger. */}
      <Cluster>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {t('rv.detail.title')}
        </Text>
        {pending && <PendingMark />}
        <StatusBadge status={statusOn(rv, today)} />
      </Cluster>
      <Fact icon="place" label={t('rv.field.locationText')} text={rv.locationText} />
      <Fact icon="map" label={t('rv.field.area')} text={rv.area} />
      <Fact
        icon="event"
        text={describeNextVisit(rv, today)}
        tone={dueState(rv, today) === 'overdue' ? 'warning' : 'text'}
      />
      <Fact icon="schedule" label={t('rv.field.bestTimes')} text={describeTimes(rv.bestTimes).join('\n')} />
      <Fact icon="trending-up" label={t('rv.field.progressStage')} text={stage} />
      <Fact icon="translate" label={t('rv.field.language')} text={languageName(rv.language)} />
      <Fact icon="notes" label={t('rv.field.notes')} text={rv.notes} />
      {rv.contact ? <Contact contact={rv.contact} /> : null}
      {pin && <PinView pin={pin} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {flexGrow: 1},
});
