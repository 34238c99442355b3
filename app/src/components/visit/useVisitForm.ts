import {introductionLacks, isOpen, lastConversation, returnVisitFields, visitFields} from '@rvt/rules';
import type {FormikProps} from 'formik';
import {useState} from 'react';
import {useSession} from '../../context/SessionContext';
import {useUndo} from '../../context/UndoContext';
import {useArchive} from '../../hooks/useArchive';
import {t} from '../../i18n';
import type {Edit} from '../../types';
import {changedFields} from '../../utils/changedFields';
import {useForm} from '../form/useForm';
import {rvChangesOf, valuesOf, visitFieldsOf, type VisitContext, type VisitValues} from './visitValues';

const schema = visitFields.keys({nextTopic: returnVisitFields.extract('nextTopic')});

export function useVisitForm(context: VisitContext, onSaved: () => void): FormikProps<VisitValues> {
  const {record, visit, transfer} = context;
  const {rv} = record;
  const {store, userId} = useSession();
  const {offerToArchive, offerToRestore} = useArchive();
  const {report} = useUndo();
  const [initialValues] = useState(() => valuesOf(context));

  async function log(values: VisitValues, initial: VisitValues): Promise<void> {
    const isIntroduction = transfer !== undefined && introductionLacks(values, transfer) === null;
    const fields = {...visitFieldsOf(values, initial.topic), rvId: rv.id, isIntroduction};
    const logged: Edit = {op: 'create', entity: 'visit', id: values.id, fields, lastSeen: rv};
    const changed: Edit = {
      op: 'update',
      entity: 'returnVisit',
      id: rv.id,
      fields: rvChangesOf(record, values, initial),
      before: {nextTopic: initial.topic},
      lastSeen: rv,
    };
    // A plan follows the visit at which it was made. But once an introduction lands, the RV may be another's to change.
    await (isIntroduction ? store.write(changed, logged) : store.write(logged, changed));
    if (isIntroduction) {
      report(t('transfer.introductionLogged'));
    }
  }

  function correct(values: VisitValues, initial: VisitValues): Promise<void> {
    const fields = changedFields(visitFieldsOf(initial), visitFieldsOf(values));
    return store.write({op: 'update', entity: 'visit', id: values.id, fields, before: initial, lastSeen: rv});
  }

  /** Nobody should be nudged back to a door whose last word was no. */
  function shouldOfferToArchive({id, outcome}: VisitValues): boolean {
    const lastWord = lastConversation(store.getState().records.get(rv.id)?.visits ?? []);
    const mayArchive = rv.ownerId === userId && rv.status !== 'archived' && !record.transfers.some(isOpen);
    return mayArchive && outcome === 'declined' && visit?.outcome !== 'declined' && lastWord?.id === id;
  }

  return useForm<VisitValues>({
    initialValues,
    schema,
    toInput: values => ({...visitFieldsOf(values), nextTopic: values.nextTopic.trim()}),
    onSubmit: async (values, initial) => {
      await (visit ? correct : log)(values, initial);
      onSaved();
      if (shouldOfferToArchive(values)) {
        void offerToArchive(rv);
      } else if (values.nextVisitAt) {
        void offerToRestore(rv);
      }
    },
  });
}
