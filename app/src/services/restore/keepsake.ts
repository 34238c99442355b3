/** What the phone keeps, out of every screen's sight, for the day that the server is restored from a backup. */
import type {Instant} from '@rvt/rules';
import type {Deletion, KnownGroup} from '../../types/restore';
import type {Folder} from '../storage/folders';
import type {AccountRemnant, Remnant} from './remnants';

const STATE_KEY = 'restore';
const REMNANT_PREFIX = 'remnant/';
const DELETED_PREFIX = 'deleted/';

export interface RestoreState {
  /** Set from a sign-out or the sight of another database, until a pull has been compared with it. */
  account?: AccountRemnant;
  knew?: KnownGroup | null;
  /** The database for which the remnants were last set aside. */
  databaseId?: string;
  news?: {backupAt: Instant | null; sentAgain: string[]; unread: boolean};
}

const under = <Value>({contents}: Folder, prefix: string): Map<string, Value> =>
  new Map(
    [...contents]
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, value]) => [key.slice(prefix.length), value as Value]),
  );

/** Memory follows the disk, so a failed write changes nothing. */
export class Keepsake {
  state: RestoreState;
  /** By RV. */
  readonly remnants: Map<string, Remnant>;
  /** Ids only, by when the server acknowledged them and the first of them. */
  readonly deletions: Map<string, Deletion[]>;

  constructor(private readonly folder: Folder) {
    this.state = (folder.contents.get(STATE_KEY) as RestoreState | undefined) ?? {};
    this.remnants = under(folder, REMNANT_PREFIX);
    this.deletions = under(folder, DELETED_PREFIX);
  }

  async update(changes: Partial<RestoreState>): Promise<void> {
    await this.folder.write({[STATE_KEY]: {...this.state, ...changes}});
    this.state = {...this.state, ...changes};
  }

  async keep(remnants: Remnant[]): Promise<void> {
    await this.folder.write(Object.fromEntries(remnants.map(remnant => [REMNANT_PREFIX + remnant.rv.id, remnant])));
    remnants.forEach(remnant => this.remnants.set(remnant.rv.id, remnant));
  }

  async drop(remnants: Remnant[]): Promise<void> {
    await this.folder.remove(remnants.map(({rv}) => REMNANT_PREFIX + rv.id));
    remnants.forEach(({rv}) => this.remnants.delete(rv.id));
  }

  async noteDeleted(deletions: Deletion[], at: Instant): Promise<void> {
    const key = `${at}/${deletions[0]!.id}`;
    await this.folder.write({[DELETED_PREFIX + key]: deletions});
    this.deletions.set(key, deletions);
  }

  async forgetDeleted(isForgotten: (deletion: Deletion, at: string) => boolean): Promise<void> {
    for (const [key, deletions] of [...this.deletions]) {
      const left = deletions.filter(deletion => !isForgotten(deletion, key));
      if (left.length === 0) {
        await this.folder.remove([DELETED_PREFIX + key]);
        this.deletions.delete(key);
      } else if (left.length < deletions.length) {
        await this.folder.write({[DELETED_PREFIX + key]: left});
        this.deletions.set(key, left);
      }
    }
  }
}
