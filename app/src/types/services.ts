/** What the screens may ask of the services. */
import type {
  AreasChange,
  Device,
  Group,
  InvitationMove,
  MemberAction,
  Partner,
  PartnerInvitation,
  PartnerRequest,
  PublicConfig,
  Transfer,
  TransferAction,
  TransfersProposal,
  KeptShares,
  Uncounted,
} from '@rvt/rules';
import type {FormDrafts} from './drafts';
import type {ImportLog} from './imports';
import type {Edit, Observable, Snapshot, SyncStatus} from './index';
import type {Lock} from './lock';

export interface LocalStore extends Observable<Snapshot> {
  /**
   * Shows the edits at once and queues them in order, all or none. Resolves when they are on disk. When storage
   * fails it takes them back and rejects. Creating an id that the store already holds changes nothing.
   */
  write: (...edits: Edit[]) => Promise<void>;
  /** As `write`, but the server is not told until `release`, or the app's next start. Till then it can be taken back. */
  writeUnsent: (...edits: Edit[]) => Promise<{takeBack: () => Promise<void>; release: () => void}>;
  dismissRefused: (changeId: string) => Promise<void>;
  dismissRestore: () => Promise<void>;
  /** Stops listing what a restore has brought back. */
  keepUndeleted: () => Promise<void>;
}

export interface Sync extends Observable<SyncStatus> {
  /** Sends the queue and pulls. It never rejects: the status tells how it went. */
  now: () => Promise<void>;
}

export interface ReadMarks {
  /** Of news. */
  ids: string[];
  /** The keys of Inbox items. */
  cards: string[];
}

/** Each sends the queue first, and resolves once the store shows the result. */
export interface OnlineActions {
  createGroup: (name: string) => Promise<Group>;
  joinGroup: (joinCode: string) => Promise<void>;
  leaveGroup: (successorId?: string) => Promise<void>;
  confirmMembers: () => Promise<void>;
  /** Unlike the others, it leaves the store to the next sync. */
  markRead: (marks: ReadMarks) => Promise<void>;
  keepReturnVisit: (rvId: string) => Promise<void>;
  renewJoinCode: () => Promise<Group>;
  changeAreas: (change: AreasChange) => Promise<Group>;
  actOnMember: (userId: string, action: MemberAction) => Promise<void>;
  /** Also for one alone, since this route takes a repeat after a lost reply as the same proposal. */
  proposeTransfers: (proposal: TransfersProposal) => Promise<Transfer[]>;
  actOnTransfers: (ids: string[], action: TransferAction) => Promise<{transfers: Transfer[]}>;
  findPartners: (rvId: string) => Promise<Partner[]>;
  invitePartner: (invitation: PartnerInvitation) => Promise<PartnerRequest>;
  answerPartnerRequest: (id: string, answer: 'accept' | 'decline' | 'back-out' | 'cancel') => Promise<PartnerRequest>;
  moveInvitation: (id: string, move: InvitationMove) => Promise<PartnerRequest>;
  keptShares: () => Promise<KeptShares>;
  stopCounting: (uncounted: Uncounted) => Promise<void>;
  /** Only a group's admin is ever told that they are. */
  areBackupsFailing: () => Promise<boolean>;
  signOutOtherDevices: () => Promise<void>;
}

export interface Devices {
  list: () => Promise<Device[]>;
  signOut: (id: string) => Promise<void>;
  erase: (id: string) => Promise<void>;
}

/** Small choices that belong to this phone. They hold ids and options, never a householder's text. */
export interface Preferences extends Observable<Readonly<Record<string, unknown>>> {
  set: (name: string, value: unknown) => Promise<void>;
}

/** One signed-in user on one server, or someone who has started without an account. */
export interface Session {
  userId: string;
  /** There is no account and no server, so nothing under `online` works. */
  alone: boolean;
  store: LocalStore;
  sync: Sync;
  online: OnlineActions;
  devices: Devices;
  lock: Lock;
  /** Wiped with the account's records. */
  preferences: Preferences;
  importLog: ImportLog;
  drafts: FormDrafts;
}

/** What a user is told before the records on this phone are joined to an account. */
export interface Joining {
  email: string;
  /** The names of the others who would then see them. */
  overseers: string[];
  /** The account has asked to join a group, whose overseers it cannot know yet. */
  pending: boolean;
}

export type AuthState =
  | {phase: 'opening'}
  /** Storage could not be read. Nothing was overwritten, and `open` tries again. */
  | {phase: 'unreadable'}
  /** `ended`: the server ended the session, and the user's own records wait here for them. */
  | {phase: 'signedOut'; ended: boolean; serverUrl: string}
  | {phase: 'signedIn'; session: Session; serverUrl: string};

/** A failed call rejects with a `Failure` (services/failure.ts). */
export interface Client extends Observable<AuthState> {
  open: () => Promise<void>;
  /** Kept across accounts: dark mode, for one. */
  preferences: Preferences;
  /** The server's last known `GET /config`; null until it has answered once. */
  config: Observable<PublicConfig | null>;
  requestCode: (serverUrl: string, email: string, joinCode?: string) => Promise<void>;
  /** Records made without an account are joined to this one, unless `mayJoin` calls the sign-in off. */
  verifyCode: (
    serverUrl: string,
    email: string,
    code: string,
    mayJoin?: (joining: Joining) => Promise<boolean>,
  ) => Promise<void>;
  startAlone: () => Promise<void>;
  /** Wipes the account from the phone, with or without a network. */
  signOut: () => Promise<void>;
  /** Erases each hidden account whose server says so. The client does this unasked while the app is in view. */
  heedErasures: () => Promise<void>;
  deleteAccount: (choices: {cancelTransfers?: boolean; successorId?: string}) => Promise<void>;
}
