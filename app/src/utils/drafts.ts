import type {Snapshot} from '../types';
import type {FormDraft} from '../types/drafts';
import {addedText} from './addedText';

const TYPED = ['alias', 'locationText', 'area', 'contact', 'topic', 'notes', 'nextTopic', 'text', 'message', 'reason'];

/** The user's own words, without the choices that mean nothing away from their form. */
export const textIn = ({began, entered}: FormDraft): string =>
  TYPED.map(name =>
    name === 'notes' ? addedText(String(began.notes ?? ''), String(entered.notes ?? '')) : entered[name],
  )
    .filter(Boolean)
    .join('\n');

/** The app died between storing a new record and closing its form. */
export function wasSaved({entered: {id}, params}: FormDraft, {records}: Snapshot): boolean {
  const {visits = [], interventionNotes = []} = records.get(params?.rvId ?? '') ?? {};
  const isNew = typeof id === 'string' && !Object.values(params ?? {}).includes(id);
  return isNew && (records.has(id) || [...visits, ...interventionNotes].some(row => row.id === id));
}
