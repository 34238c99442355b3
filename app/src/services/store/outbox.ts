/** Every change that the server has not taken, in order, each under a key of its own. */
import type {Change, Problem} from '@rvt/rules';
import once from 'lodash/once';
import partition from 'lodash/partition';
import type {About} from '../../types';
import {valuesUnder, type Folder} from '../storage/folders';
import {Lineup} from './lineup';

const ENTRY_PREFIX = 'change/';

export interface Entry {
  position: number;
  /** The RV that the change is to, or under. Null for the account's own records. */
  rvId: string | null;
  change: Change;
  state: 'queued' | 'refused';
  /** It gives a restored server what it lost. `unseen`: that server did not show the RV when this was queued. */
  resent?: 'seen' | 'unseen';
  /** It tells of something done before there was an account, and its stamp must stay that early. */
  dated?: true;
  problem?: Problem;
  about?: About;
  /** The part of an RV's notes that this change's author typed, which is all that a refusal keeps. */
  addedNotes?: string;
}
export type Draft = Omit<Entry, 'position'>;

const keyOf = (entry: Entry): string => ENTRY_PREFIX + entry.position;
const byPosition = (a: Entry, b: Entry): number => a.position - b.position;

export class Outbox {
  private all: readonly Entry[] = [];
  private arranged?: Lineup;
  /** Shown already, but not on disk yet. These are not sent: the save may fail, and the user be told so. */
  private readonly unsaved = new Map<Entry, Promise<void>>();
  /** The ids of changes that the user may still take back. Not stored, so after a restart they are sent. */
  readonly undoable = new Set<string>();
  private nextPosition: number;

  constructor(
    private readonly folder: Folder,
    private readonly mustWait: (rvId: string | null, isNew: () => boolean) => boolean,
  ) {
    this.entries = valuesUnder<Entry>(folder, ENTRY_PREFIX).sort(byPosition);
    this.nextPosition = (this.entries.at(-1)?.position ?? 0) + 1;
  }

  get entries(): readonly Entry[] {
    return this.all;
  }

  set entries(entries: readonly Entry[]) {
    this.all = entries;
    this.arranged = undefined;
  }

  get lineup(): Lineup {
    return (this.arranged ??= new Lineup(this.all));
  }

  private write(entries: Entry[]): Promise<void> {
    return this.folder.write(Object.fromEntries(entries.map(entry => [keyOf(entry), entry])));
  }

  /** The entries are there as soon as this returns, and are taken out again if the disk refuses them. */
  append(drafts: Draft[]): Promise<void> {
    const added = drafts.map(draft => ({position: this.nextPosition++, ...draft}));
    this.all = this.all.concat(added);
    this.arranged?.add(added);
    const saving = this.write(added)
      .catch(async (error: unknown) => {
        this.forget(added);
        // A very long write lands in parts.
        await this.folder.remove(added.map(keyOf)).catch(() => undefined);
        throw error;
      })
      .finally(() => added.forEach(entry => this.unsaved.delete(entry)));
    added.forEach(entry => this.unsaved.set(entry, saving));
    return saving;
  }

  /** Resolves once the entries that are there now are on disk. */
  async saved(): Promise<void> {
    await Promise.all(this.unsaved.values());
  }

  async prepend(drafts: Draft[]): Promise<void> {
    const first = (this.entries[0]?.position ?? this.nextPosition) - drafts.length;
    const added = drafts.map((draft, index) => ({position: first + index, ...draft}));
    await this.write(added);
    this.entries = [...added, ...this.entries];
  }

  /** Each takes the place of the entry at its position, in one write to the same key. */
  async replace(entries: Entry[]): Promise<void> {
    if (entries.length === 0) {
      return;
    }
    await this.write(entries);
    const replacements = new Map(entries.map(entry => [entry.position, entry]));
    this.entries = this.entries.map(entry => replacements.get(entry.position) ?? entry);
  }

  async remove(entries: Entry[]): Promise<void> {
    if (entries.length > 0) {
      await this.folder.remove(entries.map(keyOf));
      this.forget(entries);
    }
  }

  private forget(entries: Entry[]): void {
    const positions = new Set(entries.map(entry => entry.position));
    this.entries = this.entries.filter(entry => !positions.has(entry.position));
  }

  private readonly isSettled = (entry: Entry): boolean =>
    !this.unsaved.has(entry) && !this.undoable.has(entry.change.changeId);

  private testOfWaiting(): (entry: Entry) => boolean {
    const created = once(() => new Set(this.all.flatMap(({change}) => (change.op === 'create' ? change.id : []))));
    return ({rvId}) => this.mustWait(rvId, () => created().has(rvId!));
  }

  /** The queue, parted into what may go now and what waits after a restore. */
  queue(): {ready: Entry[]; waiting: Entry[]} {
    const [waiting, ready] = partition(this.lineup.queued.filter(this.isSettled), this.testOfWaiting());
    return {ready, waiting};
  }

  hasReady(): boolean {
    const waits = this.testOfWaiting();
    return this.lineup.queued.some(entry => this.isSettled(entry) && !waits(entry));
  }
}
