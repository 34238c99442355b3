/** The server's last word, in memory and on disk. Nothing that the user has yet to send is in here. */
import {PROTOCOL, withDefaults, type Change, type FirstPage, type Instant, type User} from '@rvt/rules';
import isEqual from 'lodash/isEqual';
import type {Account, RvRecord, SyncStatus} from '../../types';
import {leavingTrail} from '../restore/trail';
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
  readonly backlog: Backlog = new Backlog(this);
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
    this.note({databaseId, cursor: null});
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
      this.note({accountRevision: UNKNOWN_REVISION});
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
      this.note({lastStamp: stamp});
    }
  }

  /** The part of a pull that stands under no RV in sight. */
  takeAccount(pull: FirstPage): void {
    const sent = new Set(pull.returnVisits.map(({id}) => id));
    const lists = pull.accountRevision !== null && {
      members: pull.members,
      availabilitySlots: pull.availabilitySlots,
      news: pull.news,
      transfers: outOfSight(pull.transfers, sent),
      partnerRequests: outOfSight(pull.partnerRequests, sent),
    };
    this.account = {...this.account, me: pull.me, group: pull.group, ...lists};
    this.note({
      edition: EDITION,
      databaseId: pull.databaseId,
      cursor: pull.cursor,
      pulledAt: pull.cursor,
      accountRevision: pull.accountRevision ?? this.progress.accountRevision,
    });
  }

  note(progress: Partial<Progress>): void {
    this.progress = {...this.progress, ...progress};
  }

  finish(now: Instant): void {
    this.note({receiving: undefined, lastSyncedAt: now});
  }

  /** With no account the phone is its own database, and has nothing to wait for. */
  standAlone(now: Instant): void {
    this.note({edition: EDITION, databaseId: this.account.me.id, lastSyncedAt: now});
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
