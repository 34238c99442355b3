/** What the user does to the store. None of it needs the network. */
import {FIELD_SCHEMAS, check, type Change, type Instant} from '@rvt/rules';
import isEmpty from 'lodash/isEmpty';
import omitBy from 'lodash/omitBy';
import type {Edit, RvRecord, Snapshot} from '../../types';
import type {Platform} from '../../types/platform';
import type {LocalStore} from '../../types/services';
import {Failure} from '../failure';
import {applyToRecord} from './applyChange';
import type {Draft, Entry} from './outbox';
import {LISTS, aboutOf, latestStampIn, notesAddedBy, rowIn, seenBy} from './seen';
import type {Store} from './store';

type Contents = Pick<Snapshot, 'account' | 'records'>;

function checked(edit: Edit): Edit {
  const fields = omitBy(edit.fields, value => value === undefined);
  const schema = FIELD_SCHEMAS[edit.entity][edit.op];
  if (!schema) {
    throw new TypeError(`Cannot ${edit.op} a ${edit.entity}`);
  }
  const [problem] = check(schema, fields).problems;
  if (problem) {
    throw new Failure('refused', problem, 400);
  }
  return {...edit, fields};
}

const recordIn = ({records}: Contents, rvId: string | null): RvRecord | undefined =>
  rvId === null ? undefined : records.get(rvId);

function rvNamedBy(edit: Edit): string | undefined {
  return edit.entity === 'returnVisit' ? edit.id : 'rvId' in edit.fields ? edit.fields.rvId : undefined;
}

/** The RV that each edited row is, or is under. One pass finds them all, since a write may hold thousands. */
function rvIdsOf(edits: Edit[], {records}: Contents): Map<string, string | undefined> {
  const rvIds = new Map<string, string | undefined>();
  edits.forEach(edit => rvIds.set(edit.id, edit.lastSeen?.id ?? rvNamedBy(edit) ?? rvIds.get(edit.id)));
  for (const [entity, list] of Object.entries(LISTS)) {
    if (edits.some(edit => edit.entity === entity && !rvIds.get(edit.id))) {
      records.forEach(record => record[list].forEach(({id}) => rvIds.has(id) && rvIds.set(id, record.rv.id)));
    }
  }
  return rvIds;
}

export interface LocalActions extends LocalStore {
  /** Queues the phone's time zone, if the server has another. */
  keepTimeZone: () => void;
}

export function createLocalActions(
  {replica, outbox, keepsake, snapshot, publish}: Store,
  {clock, newId}: Pick<Platform, 'clock' | 'newId'>,
  onQueued: () => void,
): LocalActions {
  let offeredZone: string | undefined;

  /** Never earlier than a change that is still queued, so a clock that is set back cannot reorder them. */
  function nextTime(): Instant {
    const now = clock.now().toISOString();
    const {latestTime} = outbox.lineup;
    return latestTime > now ? latestTime : now;
  }

  function draftsOf(edits: Edit[]): Draft[] {
    const shown = snapshot.getState();
    const now = nextTime();
    const rvIds = rvIdsOf(edits, shown);
    const drafts: Draft[] = [];
    const draftsTo = new Map<string | null, Draft[]>();
    for (const asked of edits) {
      const edit = checked(asked);
      const {op, entity, id, fields} = edit;
      const rvId = rvIds.get(id) ?? null;
      const earlier = draftsTo.get(rvId) ?? [];
      // An edit has seen what those before it wrote. A create replaces nothing, and may be one of thousands.
      const record = (op === 'create' ? [] : earlier).reduce(
        (last, {change}) => applyToRecord(last, change, shown.account.me, true),
        recordIn(shown, rvId),
      );
      const row = rowIn(edit, shown.account, record);
      const saw = seenBy(edit, row, record);
      const idle = op === 'create' ? row : op === 'update' && isEmpty(fields) && !saw;
      if (!idle) {
        const notBefore = latestStampIn(edit, replica.account, recordIn(replica, rvId));
        const change = {op, entity, id, fields, changeId: newId(), updatedAt: asked.createdAt ?? now, notBefore, saw};
        const about = aboutOf(edit, shown.account, record) ?? earlier[0]?.about;
        drafts.push({rvId, state: 'queued', change: change as Change, about, addedNotes: notesAddedBy(edit, row)});
        draftsTo.set(rvId, earlier);
        earlier.push(drafts.at(-1)!);
      }
    }
    return drafts;
  }

  async function enqueue(drafts: Draft[]): Promise<void> {
    if (drafts.length === 0) {
      // A second tap on Save succeeds only if the first one does.
      return outbox.saved();
    }
    const touched = new Set(drafts.map(draft => draft.rvId));
    const saving = outbox.append(drafts);
    publish(touched);
    await saving.catch((error: unknown) => {
      publish(touched);
      throw error;
    });
    onQueued();
  }

  /** Each zone is offered once, so two phones in different zones do not overwrite each other in turn. */
  function keepTimeZone(): void {
    const timeZone = clock.timeZone();
    const {me} = snapshot.getState().account;
    if (timeZone !== offeredZone && timeZone !== me.timeZone) {
      enqueue(draftsOf([{op: 'update', entity: 'user', id: me.id, fields: {timeZone}}])).catch(
        () => (offeredZone = undefined),
      );
    }
    offeredZone = timeZone;
  }

  async function publishing(work: Promise<void>): Promise<void> {
    await work;
    publish();
    onQueued();
  }

  return {
    subscribe: snapshot.subscribe,
    getState: snapshot.getState,
    keepTimeZone,
    async write(...edits) {
      // The server dates a new record by the zone. Asking for the zone is too slow to do on every tap.
      if (edits.some(edit => edit.op === 'create')) {
        keepTimeZone();
      }
      await enqueue(draftsOf(edits));
    },
    async writeUnsent(...edits) {
      const drafts = draftsOf(edits);
      const ids = drafts.map(({change}) => change.changeId);
      const release = (): void => {
        ids.forEach(id => outbox.undoable.delete(id));
        onQueued();
      };
      ids.forEach(id => outbox.undoable.add(id));
      await enqueue(drafts);
      const entries = (): Entry[] => outbox.entries.filter(({change}) => ids.includes(change.changeId));
      return {release, takeBack: () => publishing(outbox.remove(entries())).finally(release)};
    },
    dismissRefused: changeId =>
      publishing(outbox.remove(outbox.lineup.refused.filter(({change}) => change.changeId === changeId))),
    dismissRestore() {
      const {news} = keepsake.state;
      return publishing(keepsake.update({news: news && {...news, unread: false}}));
    },
    keepUndeleted() {
      const back = new Set(snapshot.getState().restore.back.map(({id}) => id));
      return publishing(keepsake.forgetDeleted(({id}) => back.has(id)));
    },
  };
}
