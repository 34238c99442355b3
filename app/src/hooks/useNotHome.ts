import {localTime} from '@rvt/rules';
import {useCallback} from 'react';
import {useSession} from '../context/SessionContext';
import {useUndo} from '../context/UndoContext';
import {t} from '../i18n';
import {newId} from '../services';
import {formatTime} from '../utils/dates';
import {afterPaint} from './afterPaint';
import {useWrite} from './useWrite';

/** A repeated tap may fall just past the turn of a minute. */
const REPEAT_MS = 5_000;

/** One tap logs that nobody was home, with the time, and offers Undo. Taps within a minute are one knock. */
export function useNotHome(): (rvId: string) => void {
  const {store, userId} = useSession();
  const {offer} = useUndo();
  const write = useWrite();
  return useCallback(
    async rvId => {
      const record = store.getState().records.get(rvId);
      if (!record) {
        return;
      }
      const visitedAt = localTime(new Date());
      const justNow = [visitedAt, localTime(new Date(Date.now() - REPEAT_MS))];
      const repeated = record.visits.find(
        visit => visit.outcome === 'not_home' && visit.publisherId === userId && justNow.includes(visit.visitedAt),
      );
      const id = repeated?.id ?? newId();
      if (await write({op: 'create', entity: 'visit', id, fields: {rvId, visitedAt, outcome: 'not_home'}})) {
        afterPaint(() =>
          offer({
            message: t('door.notHome.logged', {name: record.rv.alias, time: formatTime(visitedAt)}),
            undo: () => void write({op: 'delete', entity: 'visit', id, fields: {}}),
          }),
        );
      }
    },
    [store, userId, offer, write],
  );
}
