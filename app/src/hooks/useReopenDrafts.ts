import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useSession} from '../context/SessionContext';
import type {FormDraft} from '../types/drafts';
import {textIn, wasSaved} from '../utils/drafts';

/** Opens again each form that was half typed when the app was closed, or when the server ended the session. */
export function useReopenDrafts(): void {
  const navigation = useNavigation();
  const {drafts, store, sync} = useSession();
  const lacksRv = ({params}: FormDraft): boolean =>
    params?.rvId !== undefined && !store.getState().records.has(params.rvId);

  const reopen = useEffectEvent(async () => {
    const waiting = drafts.all();
    // Loans leave the phone with a session, and come back with the next pull.
    if (waiting.some(lacksRv)) {
      await sync.now();
    }
    for (const draft of waiting.filter(each => drafts.at(each) === each)) {
      if (draft.name === 'ProfileSetup' || wasSaved(draft, store.getState()) || (lacksRv(draft) && !textIn(draft))) {
        drafts.drop(draft);
      } else {
        navigation.dispatch(StackActions.push(draft.name, draft.params));
      }
    }
  });
  useEffect(() => void reopen(), []);
}
