import {useNavigation, useRoute} from '@react-navigation/native';
import type {FormikProps} from 'formik';
import pick from 'lodash/pick';
import {useEffect, useEffectEvent, useLayoutEffect, useRef, useState} from 'react';
import {useClient} from '../../context/ClientContext';
import type {FormPlace} from '../../types/drafts';
import {changedFields} from '../../utils/changedFields';

/** What a form settles as it opens. Its ids make a second Save harmless, and a visit stays on its own day. */
const DRAWN = ['id', 'visitId', 'visitedAt'];

/** Keeps what is typed until the user leaves the form, so that it outlives the app and the session. */
export function useDraft<Values extends object>(form: FormikProps<Values>): void {
  const client = useClient();
  const navigation = useNavigation();
  const {key, name, params} = useRoute();
  const [auth] = useState(client.getState);
  const session = auth.phase === 'signedIn' && name !== 'SignIn' ? auth.session : undefined;
  const place: FormPlace = {name, params};
  const opened = useRef(false);

  // The user typed over what the form began with, and has not seen what was pulled since.
  const resume = useEffectEvent(() => {
    const draft = session?.drafts.at(place);
    if (draft) {
      const {initialValues} = form;
      form.resetForm({values: {...initialValues, ...draft.began}});
      void form.setValues({...initialValues, ...draft.entered}, false);
    }
  });

  const keep = useEffectEvent((values: Values) => {
    if (!form.dirty) {
      return session?.drafts.drop(place);
    }
    const entered = {...pick(values, DRAWN), ...changedFields(form.initialValues, values)};
    session?.drafts.keep({
      ...place,
      entered,
      began: pick(form.initialValues, Object.keys(entered)),
      alias:
        session.store.getState().records.get(place.params?.rvId ?? '')?.rv.alias ?? session.drafts.at(place)?.alias,
      typedAt: new Date().toISOString(),
    });
  });
  useLayoutEffect(() => {
    if (opened.current) {
      keep(form.values);
    } else {
      opened.current = true;
      resume();
    }
  }, [form.values]);

  // A form also unmounts when its RV goes or the session ends. Its route then still stands.
  const leave = useEffectEvent(() => {
    if (navigation.getState()?.routes.every(route => route.key !== key)) {
      session?.drafts.drop(place);
    }
  });
  useEffect(() => () => leave(), []);
}
