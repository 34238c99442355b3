import {
  dayOf,
  introductionLacks,
  isOpen,
  visitFields,
  type Day,
  type Fields,
  type ReturnVisit,
  type Transfer,
  type Visit,
} from '@rvt/rules';
import type {FormikProps} from 'formik';
import {useState} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useWrite} from '../../hooks/useWrite';
import {t} from '../../i18n';
import {newId} from '../../services';
import type {RvRecord} from '../../types';
import {changedFields} from '../../utils/changedFields';
import {useForm} from '../form/useForm';

type VisitFields = Pick<Fields['visit'], 'visitedAt' | 'outcome' | 'topic' | 'notes' | 'partnerId'>;
type RvFields = Pick<ReturnVisit, 'nextVisitAt' | 'interest' | 'progressStage'>;

/** An empty `partnerId` is nobody, since a picker's values are strings. */
export type VisitValues = RvFields & VisitFields & {partnerId: string; topic: string; notes: string};

export interface VisitContext {
  record: RvRecord;
  /** The visit to correct. */
  visit?: Visit;
  /** The transfer whose introduction this is. */
  transfer?: Transfer;
}

const valuesOf = ({record: {rv}, visit, transfer}: VisitContext, today: Day): VisitValues => ({
  visitedAt: visit?.visitedAt ?? today,
  outcome: visit?.outcome ?? 'met',
  topic: visit?.topic ?? '',
  notes: visit?.notes ?? '',
  partnerId: visit?.partnerId ?? transfer?.toId ?? '',
  // A visit that is due is the one being logged, so the form asks for the one after it.
  nextVisitAt: rv.nextVisitAt !== null && dayOf(rv.nextVisitAt) > today ? rv.nextVisitAt : null,
  interest: rv.interest,
  progressStage: rv.progressStage,
});

const visitFieldsOf = ({visitedAt, outcome, topic, notes, partnerId}: VisitValues): VisitFields => ({
  visitedAt,
  outcome,
  topic: topic.trim() || null,
  notes: notes.trim() || null,
  partnerId: partnerId || null,
});

const rvFieldsOf = ({nextVisitAt, interest, progressStage}: VisitValues): RvFields => ({
  nextVisitAt,
  interest,
  progressStage,
});

export function useVisitForm(context: VisitContext, onSaved: () => void): FormikProps<VisitValues> {
  const {record, visit, transfer} = context;
  const {rv} = record;
  const {store, userId} = useSession();
  const {confirm} = useDialogs();
  const write = useWrite();
  // Drawn once, so that saving twice makes one record.
  const [id] = useState(() => visit?.id ?? newId());

  function log(values: VisitValues, initial: VisitValues): Promise<void> {
    const wasPlanned = rv.nextVisitAt !== null && dayOf(rv.nextVisitAt) <= dayOf(values.visitedAt);
    const changes = {...(wasPlanned && {nextVisitAt: null}), ...changedFields(rvFieldsOf(initial), rvFieldsOf(values))};
    const isIntroduction = transfer !== undefined && introductionLacks(values, transfer) === null;
    // The RV's changes go first: once an introduction lands, the RV may no longer be the sender's to change.
    return store.write(
      {op: 'update', entity: 'returnVisit', id: rv.id, fields: changes},
      {op: 'create', entity: 'visit', id, fields: {...visitFieldsOf(values), rvId: rv.id, isIntroduction}},
    );
  }

  /** Nobody should be nudged back to a door whose last word was no. */
  async function offerToArchive(): Promise<void> {
    const saved = store.getState().records.get(rv.id);
    const latest = saved?.visits[0];
    const mayArchive = rv.ownerId === userId && rv.status !== 'archived' && !record.transfers.some(isOpen);
    if (!mayArchive || latest?.id !== id || latest.outcome !== 'declined') {
      return;
    }
    const agreed = await confirm({
      title: t('rv.log.archiveTitle', {alias: rv.alias}),
      message: t('rv.log.archiveMessage'),
      action: t('rv.detail.archive'),
      cancel: t('rv.log.keep'),
    });
    if (agreed) {
      await write({op: 'update', entity: 'returnVisit', id: rv.id, fields: {archived: true}});
    }
  }

  return useForm<VisitValues>({
    initialValues: valuesOf(context, useToday()),
    schema: visitFields,
    toInput: visitFieldsOf,
    onSubmit: async (values, initial) => {
      const fields = changedFields(visitFieldsOf(initial), visitFieldsOf(values));
      await (visit ? store.write({op: 'update', entity: 'visit', id, fields}) : log(values, initial));
      onSaved();
      if (fields.outcome === 'declined') {
        void offerToArchive();
      }
    },
  });
}
