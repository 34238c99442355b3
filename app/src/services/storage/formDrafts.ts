import sortBy from 'lodash/sortBy';
import type {FormDraft, FormDrafts, FormPlace} from '../../types/drafts';
import {valuesUnder, type Folder} from './folders';

const DRAFT_PREFIX = 'draft/';

/** A space would end the name of the key's folder. */
const keyOf = ({name, params}: FormPlace): string =>
  DRAFT_PREFIX + encodeURI([name, ...Object.values(params ?? {})].filter(Boolean).join('/'));

/** A draft that cannot be stored is no reason to stop the typing. Save will say what is wrong. */
export function openFormDrafts(folder: Folder): FormDrafts {
  const drafts = new Map(valuesUnder<FormDraft>(folder, DRAFT_PREFIX).map(draft => [keyOf(draft), draft]));
  return {
    all: () => sortBy([...drafts.values()], 'typedAt'),
    at: place => drafts.get(keyOf(place)),
    keep(draft) {
      drafts.set(keyOf(draft), draft);
      folder.write({[keyOf(draft)]: draft}).catch(() => undefined);
    },
    drop(place) {
      if (drafts.delete(keyOf(place))) {
        folder.remove([keyOf(place)]).catch(() => undefined);
      }
    },
  };
}
