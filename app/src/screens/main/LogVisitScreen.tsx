import {introductionLacks, type Transfer} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {Notice} from '../../components/display/Notice';
import {Text} from '../../components/display/Text';
import {FormScreen} from '../../components/form/FormScreen';
import {HeaderEnd} from '../../components/layout/HeaderEnd';
import {RvGone} from '../../components/rv/RvGone';
import {useVisitForm} from '../../components/visit/useVisitForm';
import {VisitedAtButton} from '../../components/visit/VisitedAtButton';
import {VisitFields} from '../../components/visit/VisitFields';
import type {VisitContext, VisitValues} from '../../components/visit/visitValues';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useFitsHeader} from '../../hooks/useFitsHeader';
import {useLastSeenRecord} from '../../hooks/useLastSeenRecord';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {useHasLargeText} from '../../theme';
import {formatAgo} from '../../utils/dates';
import {nameOf} from '../../utils/people';

function IntroductionNotice({transfer, values}: {transfer: Transfer; values: VisitValues}): ReactElement {
  const lacks = introductionLacks(values, transfer);
  const name = nameOf(useAccount(), transfer.toId);
  return lacks ? (
    <Notice tone="warning" text={t(`rv.log.lacks.${lacks}`)} />
  ) : (
    <Notice text={t('rv.log.introducing', {name})} />
  );
}

function VisitForm({gone, onSaved, ...context}: VisitContext & {gone: boolean; onSaved: () => void}): ReactElement {
  const {record, visit, transfer} = context;
  const account = useAccount();
  const today = useToday();
  const form = useVisitForm(context, onSaved);
  const lastTalk = visit ? undefined : record.visits.find(({topic}) => topic);
  const awaited = record.transfers.find(({state, fromId}) => state === 'accepted' && fromId === account.me.id);
  const large = useHasLargeText();
  const named = t('door.log.title', {name: record.rv.alias});
  const nameInHeader = useFitsHeader(named) && !visit && !transfer;
  const purpose = t(`rv.log.${visit ? 'correctTitle' : transfer ? 'introductionTitle' : 'title'}`);
  const date = <VisitedAtButton isNew={!visit} />;
  const dateInHeader = !large && !visit;
  return (
    <FormScreen
      title={nameInHeader ? named : purpose}
      actions={dateInHeader && <HeaderEnd>{date}</HeaderEnd>}
      form={form}>
      {gone && <Notice tone="warning" text={t('rv.form.gone')} />}
      {transfer && <IntroductionNotice transfer={transfer} values={form.values} />}
      {!transfer && !visit && awaited && (
        <Notice text={t('rv.log.notIntroduction', {name: nameOf(account, awaited.toId)})} />
      )}
      <VisitFields {...context}>
        {!nameInHeader && (
          <Text variant="heading" role="heading" aria-level={2}>
            {record.rv.alias}
          </Text>
        )}
        {!dateInHeader && date}
        {lastTalk?.topic && form.values.outcome === 'met' ? (
          <Text variant="small" tone="secondary">
            {t('rv.log.lastTopic', {day: formatAgo(lastTalk.visitedAt, today), topic: lastTalk.topic})}
          </Text>
        ) : null}
      </VisitFields>
    </FormScreen>
  );
}

export function LogVisitScreen({navigation, route}: ScreenOf<'LogVisit'>): ReactElement {
  const {rvId, outcome, visitId, transferId} = route.params;
  const {record, gone} = useLastSeenRecord(rvId);
  // Read once, so a correction stays one even if another phone deletes the visit.
  const [visit] = useState(() => record?.visits.find(({id}) => id === visitId));
  return record ? (
    <VisitForm
      record={record}
      outcome={outcome}
      visit={visit}
      transfer={record.transfers.find(({id}) => id === transferId)}
      gone={gone}
      onSaved={navigation.goBack}
    />
  ) : (
    <RvGone />
  );
}
