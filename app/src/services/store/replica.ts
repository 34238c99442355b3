/** The server's last word, in memory and on disk. Nothing that the user has yet to send is in here. */
import {PROTOCOL, RANGES, checksumOf, rangeOf, withDefaults} from '@rvt/rules';
import type {Change, FirstPage, Instant, Page, User} from '@rvt/rules';
import isEqual from 'lodash/isEqual';
import type {Account, RvRecord, SyncStatus} from '../../types';
import {followingOn, leavingTrail} from '../restore/trail';
import {ACCOUNT_KEY, valuesUnder, type Folder} from '../storage/folders';
import {FORMAT} from '../storage/formats';
import {applyToAccount, applyToRecord} from './applyChange';
import {Backlog} from './backlog';
import {UNKNOWN_REVISION, outOfSight, withNewFields} from './records';

const RECORD_PREFIX = 'rv/';
const PROGRESS_KEY = 'progress';
const EDITION = `${FORMAT}.${PROTOCOL}`;

export interface Progress {
  /** The format and protocol of the last pull. A change to either is followed by a whole pull. */
  edition?: string;
  databaseId: string | null;
  /** Null when the next pull must be a whole one. */
  cursor: Instant | null;
  accountRevision: number;
  /** The latest stamp that the server gave one of this phone's changes. */
  lastStamp: Instant | null;
  lastSyncedAt: Instant | null;
  /** The server's time at the latest pull, which outlasts the cursor. */
  pulledAt?: Instant;
  receiving?: SyncStatus['receiving'];
}

const NO_PROGRESS: Progress = {
  databaseId: null,
  cursor: null,
  accountRevision: UNKNOWN_REVISION,
  lastStamp: null,
  lastSyncedAt: null,
};

export const accountOf = (me: User): Account => ({
  me,
  group: null,
  members: [],
  availabilitySlots: [],
  news: [],
  transfers: [],
  partnerRequests: [],
});

export class Replica {
  readonly records: Map<string, RvRecord>;
  readonly backlog = new Backlog();
  account: Account;
  progress: Progress;
  /** What the disk has yet to learn. A failed save leaves these for the next one. */
  private readonly unsavedIds = new Set<string>();
  private savedAccount: Account | undefined;

  /** `me` stands in for the account on a first sign-in, when the folder is empty. */
  constructor(
    private readonly folder: Folder,
    me: User,
  ) {
    this.records = new Map(valuesUnder<RvRecord>(folder, RECORD_PREFIX).map(record => [record.rv.id, record]));
    this.savedAccount = folder.contents.get(ACCOUNT_KEY) as Account | undefined;
    this.account = this.savedAccount ?? accountOf(me);
    this.progress = (folder.contents.get(PROGRESS_KEY) as Progress | undefined) ?? NO_PROGRESS;
    if (this.progress.edition !== EDITION) {
      this.catchUp();
    }
  }

  /** What an older release stored lacks the fields and lists declared since. Defaults stand in until the pull. */
  private catchUp(): void {
    const {me, availabilitySlots} = this.account;
    this.account = {
      ...accountOf(me),
      ...this.account,
      me: withDefaults('user', me),
      availabilitySlots: availabilitySlots.map(slot => withDefaults('availabilitySlot', slot)),
    };
    this.records.forEach((record, id) => this.put(id, withNewFields(record)));
    this.startOver(this.progress.databaseId);
  }

  /** Every record stays, but is fetched again whatever its revision was. */
  startOver(databaseId: string | null): void {
    this.records.forEach((record, id) => this.put(id, {...record, rv: {...record.rv, revision: UNKNOWN_REVISION}}));
    this.backlog.clear();
    this.progress = {...this.progress, databaseId, cursor: null};
  }

  /** An equal record is left as it is, so that it keeps its identity and costs no write. */
  put(id: string, record: RvRecord | undefined): void {
    const before = this.records.get(id);
    if (before?.rv.revision !== record?.rv.revision || !isEqual(before, record)) {
      this.set(id, record);
    }
  }

  private set(id: string, record: RvRecord | undefined): void {
    if (record) {
      this.records.set(id, record);
    } else {
      this.records.delete(id);
    }
    this.unsavedIds.add(id);
  }

  /**
   * Takes in a change that the server has acknowledged, until the pull that follows brings the merged record.
   * The server's `row` is left unused: its revision vouches for visits that the phone may lack, and a restored
   * server's row would overwrite the very text that the pull is about to find missing.
   */
  fold(rvId: string | null, change: Change, stamp: Instant): void {
    const stamped = <Row extends {id: string; updatedAt: Instant}>(row: Row): Row =>
      row.id === change.id && row.updatedAt < stamp ? {...row, updatedAt: stamp} : row;

    if (rvId === null) {
      this.account = applyToAccount(this.account, change);
      this.progress = {...this.progress, accountRevision: UNKNOWN_REVISION};
    } else {
      const record = applyToRecord(this.records.get(rvId), {...change, updatedAt: stamp}, this.account.me, false);
      this.set(
        rvId,
        record && {
          ...leavingTrail(record, change, stamp),
          rv: {...stamped(record.rv), revision: UNKNOWN_REVISION},
          visits: record.visits.map(stamped),
        },
      );
    }
    if (stamp > (this.progress.lastStamp ?? '')) {
      this.progress = {...this.progress, lastStamp: stamp};
    }
  }

  /** Each RV's revision as it will be once the backlog is in. */
  private expected(): Map<string, number> {
    const revisions = new Map<string, number>();
    this.records.forEach(({rv}, id) => revisions.set(id, rv.revision));
    this.backlog.revisions.forEach((revision, id) => revisions.set(id, revision));
    return revisions;
  }

  checksum(): number {
    return checksumOf([this.progress.accountRevision, ...this.expected().values()]);
  }

  checksumsByRange(): number[] {
    const ranges = Array.from({length: RANGES}, (): number[] => []);
    this.expected().forEach((revision, id) => ranges[rangeOf(id)]!.push(revision));
    return ranges.map(checksumOf);
  }

  private settle(id: string, record: RvRecord | undefined): void {
    this.put(id, record && followingOn(this.records.get(id), record));
    this.backlog.revisions.delete(id);
  }

  /** A `whole` pull names all that the user may see, and a repair all in its ranges. Only then is the rest dropped. */
  takeFirst(pull: FirstPage, whole: boolean): void {
    const sent = new Set(pull.returnVisits.map(({id}) => id));
    if (whole || pull.ranges) {
      const named = new Set([...sent, ...pull.more.map(({id}) => id)]);
      const ranges = new Set(pull.ranges);
      for (const id of this.expected().keys()) {
        if (!named.has(id) && (whole || ranges.has(rangeOf(id)))) {
          this.settle(id, undefined);
        }
      }
    }
    this.backlog.recordsFrom(pull, false).forEach((record, id) => this.settle(id, record));
    for (const {id, revision} of pull.more) {
      if (this.records.get(id)?.rv.revision === revision) {
        this.backlog.revisions.delete(id);
      } else {
        this.backlog.revisions.set(id, revision);
      }
    }
    const lists = pull.accountRevision !== null && {
      members: pull.members,
      availabilitySlots: pull.availabilitySlots,
      news: pull.news,
      transfers: outOfSight(pull.transfers, sent),
      partnerRequests: outOfSight(pull.partnerRequests, sent),
    };
    this.account = {...this.account, me: pull.me, group: pull.group, ...lists};
    this.progress = {
      ...this.progress,
      edition: EDITION,
      databaseId: pull.databaseId,
      cursor: pull.cursor,
      pulledAt: pull.cursor,
      accountRevision: pull.accountRevision ?? this.progress.accountRevision,
    };
    this.countBacklog();
  }

  takePage(page: Page, asked: string[]): void {
    this.backlog.recordsFrom(page, true).forEach((record, id) => this.settle(id, record));
    const sent = new Set(page.returnVisits.map(({id}) => id));
    for (const id of asked.slice(0, page.done).filter(each => !sent.has(each))) {
      this.settle(id, undefined);
      // What was addressed to the user about it now belongs to the account's lists.
      this.progress = {...this.progress, accountRevision: UNKNOWN_REVISION};
    }
    this.countBacklog();
  }

  private countBacklog(): void {
    const left = this.backlog.revisions.size;
    if (left > 0 || this.progress.receiving) {
      const total = this.expected().size;
      this.progress = {...this.progress, receiving: {done: total - left, total}};
    }
  }

  finish(now: Instant): void {
    this.progress = {...this.progress, receiving: undefined, lastSyncedAt: now};
  }

  /** With no account the phone is its own database, and has nothing to wait for. */
  standAlone(now: Instant): void {
    this.progress = {...this.progress, edition: EDITION, databaseId: this.account.me.id, lastSyncedAt: now};
  }

  /** The progress goes last: after a kill part-way, the next pull starts from the old cursor and brings the rest. */
  async save(): Promise<void> {
    const {account, progress} = this;
    const ids = [...this.unsavedIds];
    await this.folder.remove(ids.filter(id => !this.records.has(id)).map(id => RECORD_PREFIX + id));
    await this.folder.write({
      ...Object.fromEntries(
        ids.filter(id => this.records.has(id)).map(id => [RECORD_PREFIX + id, this.records.get(id)]),
      ),
      ...(!isEqual(account, this.savedAccount) && {[ACCOUNT_KEY]: account}),
      [PROGRESS_KEY]: progress,
    });
    ids.forEach(id => this.unsavedIds.delete(id));
    this.savedAccount = account;
  }
}
