import {introductionLacks, OUTCOMES, type Transfer} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {Notice} from '../../components/display/Notice';
import {Text} from '../../components/display/Text';
import {DayField} from '../../components/form/DayField';
import {FormScreen} from '../../components/form/FormScreen';
import {MoreFields} from '../../components/form/MoreFields';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {Card} from '../../components/layout/Card';
import {InterestField} from '../../components/rv/InterestField';
import {RvGone} from '../../components/rv/RvGone';
import {StageField} from '../../components/rv/StageField';
import {useVisitForm, type VisitContext, type VisitValues} from '../../components/rv/useVisitForm';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useLastSeenRecord} from '../../hooks/useLastSeenRecord';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {formatAgo} from '../../utils/dates';
import {nameOf, otherMembers} from '../../utils/people';

function IntroductionNotice({transfer, values}: {transfer: Transfer; values: VisitValues}): ReactElement {
  const lacks = introductionLacks(values, transfer);
  const name = nameOf(useAccount(), transfer.toId);
  return lacks ? (
    <Notice tone="warning" text={t(`rv.log.lacks.${lacks}`)} />
  ) : (
    <Notice text={t('rv.log.introducing', {name})} />
  );
}

/** `current` may have left the group since the visit, and must still be on offer. */
function PartnerField({current}: {current: string}): ReactElement | null {
  const account = useAccount();
  const ids = new Set(['', ...otherMembers(account).map(member => member.id), current]);
  const options = [...ids].map(value => ({value, label: value ? nameOf(account, value) : t('rv.log.alone')}));
  return ids.size > 1 ? (
    <SelectField name="partnerId" label={t('rv.field.partnerId')} optional options={options} />
  ) : null;
}

function VisitForm({gone, onSaved, ...context}: VisitContext & {gone: boolean; onSaved: () => void}): ReactElement {
  const {record, visit, transfer} = context;
  const account = useAccount();
  const today = useToday();
  const form = useVisitForm(context, onSaved);
  const lastTalk = visit ? undefined : record.visits.find(({topic}) => topic);
  const awaited = record.transfers.find(({state, fromId}) => state === 'accepted' && fromId === account.me.id);
  const title = visit ? 'correctTitle' : transfer ? 'introductionTitle' : 'title';
  return (
    <FormScreen title={t(`rv.log.${title}`)} form={form}>
      {gone && <Notice tone="warning" text={t('rv.form.gone')} />}
      {transfer && <IntroductionNotice transfer={transfer} values={form.values} />}
      {!transfer && !visit && awaited && (
        <Notice text={t('rv.log.notIntroduction', {name: nameOf(account, awaited.toId)})} />
      )}
      <Card icon="person" title={record.rv.alias}>
        {lastTalk?.topic ? (
          <Text>{t('rv.log.lastTopic', {day: formatAgo(lastTalk.visitedAt, today), topic: lastTalk.topic})}</Text>
        ) : null}
      </Card>
      <Card>
        <SelectField
          name="outcome"
          label={t('rv.field.outcome')}
          options={OUTCOMES.map(value => ({value, label: t(`rv.outcome.${value}`)}))}
        />
        <DayField name="visitedAt" label={t('rv.field.visitedAt')} max={today} />
        <TextField name="topic" testID="topic" label={t('rv.field.topic')} optional />
        {!visit && <DayField name="nextVisitAt" label={t('rv.field.nextVisitAt')} optional withTime min={today} />}
        {!visit && <InterestField personName={record.rv.alias} />}
      </Card>
      <MoreFields title={t('rv.form.more')} open={visit !== undefined}>
        <TextField name="notes" testID="visit-notes" label={t('rv.log.visitNotes')} optional multiline />
        {!visit && <StageField />}
        {!transfer && <PartnerField current={form.initialValues.partnerId} />}
      </MoreFields>
    </FormScreen>
  );
}

export function LogVisitScreen({navigation, route}: ScreenOf<'LogVisit'>): ReactElement {
  const {rvId, visitId, transferId} = route.params;
  const {record, gone} = useLastSeenRecord(rvId);
  // Read once, so a correction stays one even if another phone deletes the visit.
  const [visit] = useState(() => record?.visits.find(({id}) => id === visitId));
  return record ? (
    <VisitForm
      record={record}
      visit={visit}
      transfer={record.transfers.find(({id}) => id === transferId)}
      gone={gone}
      onSaved={() => navigation.popTo('RvDetail', {rvId})}
    />
  ) : (
    <RvGone />
  );
}
