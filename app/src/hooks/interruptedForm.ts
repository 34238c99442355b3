/** A form that was open when the server ended the session comes back, as it was, when its user signs in again. */
import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import type {FormikProps} from 'formik';
import isEqual from 'lodash/isEqual';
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
let interrupted: {place: Place; entered: object} | undefined;

export function useOutliveSession<Values extends object>(form: FormikProps<Values>): void {
  const client = useClient();
  const {name, params} = useRoute();
  const keep = useEffectEvent((place: Place) => {
    const auth = client.getState();
    if (form.dirty && auth.phase === 'signedOut' && auth.ended) {
      interrupted = {place, entered: changedFields(form.initialValues, form.values)};
    }
  });
  const {setValues} = form;
  useEffect(() => {
    const auth = client.getState();
    if (auth.phase !== 'signedIn') {
      return;
    }
    const place = {userId: auth.session.userId, name, params};
    if (interrupted && isEqual(interrupted.place, place)) {
      const {entered} = interrupted;
      interrupted = undefined;
      void setValues(values => ({...values, ...entered}));
    }
    return client.subscribe(() => keep(place));
  }, [client, name, params, setValues]);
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
