import type {Change, Instant} from '@rvt/rules';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import type {Entry} from './outbox';

/** The outbox's entries, arranged for its readers. Thousands may wait after an import, and a tap must read none. */
export class Lineup {
  queued: readonly Entry[] = [];
  refused: readonly Entry[] = [];
  /** Those of the queued entries. */
  changes: readonly Change[] = [];
  latestTime: Instant = '';
  /** The queued entries of each RV, and under null the account's own. */
  readonly under = new Map<string | null, readonly Entry[]>();

  constructor(entries: readonly Entry[]) {
    this.add(entries);
  }

  /** Each list is replaced and never altered, since snapshots hold on to them. */
  add(entries: readonly Entry[]): void {
    const [queued, refused] = partition(entries, ({state}) => state === 'queued');
    const changes = queued.map(({change}) => change);
    this.queued = this.queued.concat(queued);
    this.refused = this.refused.concat(refused);
    this.changes = this.changes.concat(changes);
    this.latestTime = changes.reduce((last, {updatedAt}) => (updatedAt > last ? updatedAt : last), this.latestTime);
    for (const more of Object.values(groupBy(queued, 'rvId'))) {
      const {rvId} = more[0]!;
      this.under.set(rvId, this.under.get(rvId)?.concat(more) ?? more);
    }
  }
}
