import {fingerprintOf, lastConversation} from '@rvt/rules';
import type {Edit, Snapshot} from '../types';

/** What goes with deleting a visit: the planned topic that it used up is planned again, unless another has been since. */
export function topicGivenBack({records, queue}: Snapshot, visitId: string): Edit[] {
  const record = [...records.values()].find(({visits}) => visits.some(({id}) => id === visitId));
  const last = record && lastConversation(record.visits);
  if (!record || record.rv.nextTopic || last?.id !== visitId || !last.topic) {
    return [];
  }
  const {id} = record.rv;
  const replaced = [...(record.trail?.replaced ?? []), ...queue.flatMap(({saw = []}) => saw)];
  const wasPlanned = replaced.includes(fingerprintOf(id, 'nextTopic', last.topic));
  return wasPlanned ? [{op: 'update', entity: 'returnVisit', id, fields: {nextTopic: last.topic}}] : [];
}
