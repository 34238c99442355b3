import {PAGE_LIMITS, RANGES, checksumOf, rangeOf, type FirstPage, type Page} from '@rvt/rules';
import type {RvRecord, SyncStatus} from '../../types';
import {followingOn} from '../restore/trail';
import {readPage, type Cut} from './cut';
import {UNKNOWN_REVISION} from './records';
import type {Replica} from './replica';

/** A typical RV is no smaller, so more ids than fit by this would be sent for nothing. */
const BYTES_PER_RV = 1_000;

/**
 * Takes a pull into the replica page by page, and knows the RVs that it has named and not yet brought.
 * It is not stored: after a kill, a repair finds them again.
 */
export class Backlog {
  /** Highest priority first. */
  private readonly revisions = new Map<string, number>();
  private cut: Cut | undefined;

  constructor(private readonly replica: Replica) {}

  isEmpty(): boolean {
    return this.revisions.size === 0;
  }

  clear(): void {
    this.revisions.clear();
    this.cut = undefined;
  }

  checksum(): number {
    return checksumOf([this.replica.progress.accountRevision, ...this.expected().values()]);
  }

  checksumsByRange(): number[] {
    const ranges = Array.from({length: RANGES}, (): number[] => []);
    this.expected().forEach((revision, id) => ranges[rangeOf(id)]!.push(revision));
    return ranges.map(checksumOf);
  }

  /** A `whole` pull names all that the user may see, and a repair all in its ranges. Only then is the rest dropped. */
  takeFirst(pull: FirstPage, whole: boolean): void {
    if (whole || pull.ranges) {
      const named = new Set([...pull.returnVisits, ...pull.more].map(({id}) => id));
      const ranges = new Set(pull.ranges);
      for (const id of this.expected().keys()) {
        if (!named.has(id) && (whole || ranges.has(rangeOf(id)))) {
          this.settle(id, undefined);
        }
      }
    }
    const {records, cut} = readPage(pull);
    this.cut = cut ?? this.cut;
    records.forEach((record, id) => this.settle(id, record));
    for (const {id, revision} of pull.more) {
      if (this.replica.records.get(id)?.rv.revision === revision) {
        this.strike(id);
      } else {
        this.revisions.set(id, revision);
      }
    }
    this.replica.takeAccount(pull);
  }

  nextRequest(room: number): {ids: string[]; room: number; resume?: string} {
    const ids = new Set(this.cut && [this.cut.record.rv.id]);
    for (const id of this.revisions.keys()) {
      if (ids.add(id).size >= Math.min(PAGE_LIMITS.ids, room / BYTES_PER_RV)) {
        break;
      }
    }
    return {ids: [...ids], room, resume: this.cut?.resume};
  }

  takePage(page: Page, asked: string[]): void {
    const {records, cut} = readPage(page, this.cut);
    this.cut = cut;
    records.forEach((record, id) => this.settle(id, record));
    const sent = new Set(page.returnVisits.map(({id}) => id));
    for (const id of asked.slice(0, page.done).filter(each => !sent.has(each))) {
      this.settle(id, undefined);
      // What was addressed to the user about it now belongs to the account's lists.
      this.replica.note({accountRevision: UNKNOWN_REVISION});
    }
  }

  count(): NonNullable<SyncStatus['receiving']> {
    const total = this.expected().size;
    return {done: total - this.revisions.size, total};
  }

  /** Each RV's revision as it will be once the backlog is in. */
  private expected(): Map<string, number> {
    const revisions = new Map<string, number>();
    this.replica.records.forEach(({rv}, id) => revisions.set(id, rv.revision));
    this.revisions.forEach((revision, id) => revisions.set(id, revision));
    return revisions;
  }

  private settle(id: string, record: RvRecord | undefined): void {
    this.replica.put(id, record && followingOn(this.replica.records.get(id), record));
    this.strike(id);
  }

  private strike(id: string): void {
    this.revisions.delete(id);
    if (this.cut?.record.rv.id === id) {
      this.cut = undefined;
    }
  }
}
