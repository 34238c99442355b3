import {formatPin, localTime, owedVisit, returnVisitFields, visitFields} from '@rvt/rules';
import {DEFAULT_INTEREST, type Fields, type Pin, type ReturnVisit} from '@rvt/rules';
import type {FormikProps} from 'formik';
import omit from 'lodash/omit';
import {useState} from 'react';
import {useAccount, useSession} from '../../context/SessionContext';
import {useArchive} from '../../hooks/useArchive';
import {tPlain} from '../../i18n';
import {newId} from '../../services';
import type {Edit, RvRecord} from '../../types';
import {changedFields} from '../../utils/changedFields';
import {usualLanguage} from '../../utils/languages';
import {pinAt} from '../../utils/pins';
import {useForm} from '../form/useForm';

const schema = returnVisitFields.keys({topic: visitFields.extract('topic')});

function valuesOf(record: RvRecord | undefined, language: string) {
  const rv: Partial<ReturnVisit> = record?.rv ?? {};
  return {
    // The ids are drawn once, so that saving twice makes one record.
    id: rv.id ?? newId(),
    visitId: newId(),
    alias: rv.alias ?? '',
    locationText: rv.locationText ?? '',
    area: rv.area ?? '',
    lat: rv.lat ?? null,
    lng: rv.lng ?? null,
    contact: rv.contact ?? '',
    language: rv.language ?? language,
    bestTimes: rv.bestTimes ?? [],
    interest: rv.interest ?? DEFAULT_INTEREST,
    progressStage: rv.progressStage ?? 'initial',
    notes: rv.notes ?? '',
    nextVisitAt: record ? owedVisit(record) : null,
    nextTopic: rv.nextTopic ?? '',
    // The first conversation, of a new RV.
    topic: '',
    visitedAt: localTime(new Date()),
  };
}

type RvValues = ReturnType<typeof valuesOf>;
type RvFields = Pick<Fields['returnVisit'], keyof RvValues & keyof Fields['returnVisit']>;

const fieldsOf = (values: RvValues): RvFields => ({
  ...omit(values, 'id', 'visitId', 'topic', 'visitedAt'),
  alias: values.alias.trim(),
  locationText: values.locationText.trim(),
  area: values.area.trim() || null,
  contact: values.contact.trim() || null,
  notes: values.notes.trim(),
  nextTopic: values.nextTopic.trim() || null,
});

function creating(values: RvValues): Edit[] {
  const {id, visitId, visitedAt} = values;
  const topic = values.topic.trim();
  const {nextVisitAt, ...fields} = fieldsOf(values);
  if (!topic) {
    return [{op: 'create', entity: 'returnVisit', id, fields: {...fields, nextVisitAt}}];
  }
  // The plan follows the conversation, which therefore does not settle it.
  return [
    {op: 'create', entity: 'returnVisit', id, fields},
    {op: 'create', entity: 'visit', id: visitId, fields: {rvId: id, visitedAt, outcome: 'met', topic}},
    {op: 'update', entity: 'returnVisit', id, fields: nextVisitAt ? {nextVisitAt} : {}},
  ];
}

const describePin = (pin: Pin | null): string => (pin ? tPlain('rv.form.nearPin', {pin: formatPin(pin)}) : '');

/** A house may have no address, so a pin fills in the location until the user writes one. */
export function withPin(values: RvValues, pin: Pin | null): RvValues {
  const unwritten = ['', describePin(pinAt(values.lat, values.lng))].includes(values.locationText.trim());
  const locationText = unwritten ? describePin(pin) : values.locationText;
  return {...values, locationText, lat: pin?.lat ?? null, lng: pin?.lng ?? null};
}

export function useRvForm(record: RvRecord | undefined, onSaved: (rvId: string) => void): FormikProps<RvValues> {
  const {store} = useSession();
  const account = useAccount();
  const {offerToRestore} = useArchive();
  const [initialValues] = useState(() => valuesOf(record, usualLanguage(account)));
  return useForm<RvValues>({
    initialValues,
    schema,
    toInput: values => ({...fieldsOf(values), topic: values.topic.trim()}),
    onSubmit: async (values, initial) => {
      const {id} = values;
      const fields = changedFields(fieldsOf(initial), fieldsOf(values), ['lat', 'lng']);
      await (record
        ? store.write({op: 'update', entity: 'returnVisit', id, fields, before: initial, lastSeen: record.rv})
        : store.write(...creating(values)));
      onSaved(id);
      if (record && fields.nextVisitAt) {
        void offerToRestore(record.rv);
      }
    },
  });
}
