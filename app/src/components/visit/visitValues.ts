/** What the visit form holds, and what of it is written to the visit and to the RV. */
import {fulfils, localTime, owedVisit} from '@rvt/rules';
import type {Fields, Outcome, ReturnVisit, Transfer, Visit, WallClock} from '@rvt/rules';
import {newId} from '../../services';
import type {RvRecord} from '../../types';
import {changedFields} from '../../utils/changedFields';

type VisitFields = Pick<Fields['visit'], 'visitedAt' | 'outcome' | 'topic' | 'notes' | 'isStudy' | 'partnerId'>;

export interface VisitValues extends VisitFields, Pick<ReturnVisit, 'interest' | 'progressStage'> {
  /** Drawn once, so that saving twice makes one record. */
  id: string;
  /** Empty for nobody, since a picker's values are strings. */
  partnerId: string;
  topic: string;
  notes: string;
  /** Empty until the user chooses. Till then the appointment stands, or is settled by this visit. */
  nextVisitAt: WallClock | null;
  nextTopic: string;
}

export interface VisitContext {
  record: RvRecord;
  /** Chosen by the button that led here. */
  outcome?: Outcome;
  /** The visit to correct. */
  visit?: Visit;
  /** The transfer whose introduction this is. */
  transfer?: Transfer;
}

export const valuesOf = ({record: {rv}, outcome, visit, transfer}: VisitContext): VisitValues => ({
  id: visit?.id ?? newId(),
  visitedAt: visit?.visitedAt ?? localTime(new Date()),
  outcome: visit?.outcome ?? outcome ?? 'met',
  topic: (visit ? visit.topic : rv.nextTopic) ?? '',
  notes: visit?.notes ?? '',
  isStudy: visit?.isStudy ?? rv.progressStage === 'bible_study',
  partnerId: visit?.partnerId ?? transfer?.toId ?? '',
  nextVisitAt: '',
  nextTopic: '',
  interest: rv.interest,
  progressStage: rv.progressStage,
});

/** `planned` is the topic that a new visit's form began with. It was talked about only if they were met. */
export function visitFieldsOf(values: VisitValues, planned = ''): VisitFields {
  const {visitedAt, outcome, topic, notes, isStudy, partnerId} = values;
  const met = outcome === 'met';
  return {
    visitedAt,
    outcome,
    topic: (met || topic !== planned ? topic.trim() : '') || null,
    notes: notes.trim() || null,
    isStudy: met && isStudy,
    partnerId: partnerId || null,
  };
}

/** The appointment that will stand after this visit, unless the user chooses otherwise. */
export function standingAfter(record: RvRecord, values: VisitValues): WallClock | null {
  const owed = owedVisit(record);
  return owed !== null && fulfils(values, owed) ? null : owed;
}

/** A planned topic that did not come up is still to be talked about. */
export const topicStillPlanned = (values: VisitValues, planned: string): string =>
  visitFieldsOf(values, planned).topic?.includes(planned.trim()) ? '' : planned;

/** A settled date is left on the record, so that it comes back if this visit is deleted or corrected. */
export function rvChangesOf(
  record: RvRecord,
  values: VisitValues,
  initial: VisitValues,
): Partial<Fields['returnVisit']> {
  const {interest, progressStage, nextVisitAt} = values;
  const nextTopic = values.nextTopic.trim() || topicStillPlanned(values, initial.topic) || null;
  return {
    ...changedFields(
      {interest: initial.interest, progressStage: initial.progressStage, nextTopic: initial.topic || null},
      {interest, progressStage, nextTopic},
    ),
    ...(nextVisitAt !== '' && nextVisitAt !== standingAfter(record, values) && {nextVisitAt}),
  };
}
