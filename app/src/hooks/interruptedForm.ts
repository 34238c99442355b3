/** A form that was open when the server ended the session comes back, as it was, when its user signs in again. */
import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import type {FormikProps} from 'formik';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {useEffect, useEffectEvent} from 'react';
import {useClient} from '../context/ClientContext';
import {useSession} from '../context/SessionContext';
import {changedFields} from '../utils/changedFields';

interface Place {
  userId: string;
  name: string;
  params?: object;
}

/** Kept in memory only, and read by nobody but its user. */
let interrupted: {place: Place; entered: object; began: object} | undefined;

export function useOutliveSession<Values extends object>(form: FormikProps<Values>): void {
  const client = useClient();
  const {name, params} = useRoute();
  const keep = useEffectEvent((place: Place) => {
    const auth = client.getState();
    if (form.dirty && auth.phase === 'signedOut' && auth.ended) {
      const entered = changedFields(form.initialValues, form.values);
      interrupted = {place, entered, began: pick(form.initialValues, Object.keys(entered))};
    }
  });
  // The user typed over what the form began with, and has not seen what was pulled since.
  const resume = useEffectEvent((entered: object, began: object) => {
    form.resetForm({values: {...form.initialValues, ...began}});
    void form.setValues({...form.initialValues, ...entered});
  });
  useEffect(() => {
    const auth = client.getState();
    if (auth.phase !== 'signedIn') {
      return;
    }
    const place = {userId: auth.session.userId, name, params};
    if (interrupted && isEqual(interrupted.place, place)) {
      resume(interrupted.entered, interrupted.began);
      interrupted = undefined;
    }
    return client.subscribe(() => keep(place));
  }, [client, name, params]);
}

export function useReopenInterruptedForm(): void {
  const navigation = useNavigation();
  const {userId, sync} = useSession();
  useEffect(() => {
    if (interrupted?.place.userId !== userId) {
      interrupted = undefined;
      return;
    }
    const {name, params} = interrupted.place;
    // Loans and the group left the phone with the session, and the form may need them.
    void sync.now().then(() => navigation.dispatch(StackActions.push(name, params)));
  }, [navigation, userId, sync]);
}
