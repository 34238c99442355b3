import sortBy from 'lodash/sortBy';
import type {FormDraft, FormDrafts, FormPlace} from '../../types/drafts';
import {valuesUnder, type Folder} from './folders';

const DRAFT_PREFIX = 'draft/';

/** A place holds only ids and options, so no key holds a space. */
const keyOf = ({name, params}: FormPlace): string => DRAFT_PREFIX + [name, ...Object.values(params ?? {})].join('/');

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
