import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Figure, GroupFilter, Month, Outcome} from '@rvt/rules';

export type TabParams = {
  /** A morning's reminder asks for the plan. */
  Visits: {view?: 'list' | 'plan'} | undefined;
  Inbox: undefined;
  Overseer: undefined;
  Profile: undefined;
};

/** Parameters are ids and options, never a householder's text. */
export type StackParams = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RvDetail: {rvId: string};
  RvForm: {rvId: string} | undefined;
  /** `outcome` is chosen at the start; `visitId` corrects a visit; `transferId` logs that transfer's introduction. */
  LogVisit: {rvId: string; outcome?: Outcome; visitId?: string; transferId?: string};
  /** From an overseer who is not the owner, a suggestion. `ownerId` offers all of that member's RVs to choose from. */
  TransferForm: {rvId: string; ownerId?: never} | {rvId?: never; ownerId: string};
  PartnerFinder: {rvId: string};
  /** `requestId` moves that invitation to another time. */
  PartnerInvite: {rvId: string; toId: string; requestId?: string};
  /** Without an RV, the text is one of the user's own details. */
  MergeText: {rvId?: string; fingerprint: string};
  /** `noteId` corrects that note. */
  NoteForm: {rvId: string; noteId?: string};
  Lapsed: {status: 'dormant' | 'inactive'};
  MonthPeople: {month: Month; figure: Figure};
  GroupRvs: GroupFilter | undefined;
  UncoveredAreas: undefined;
  Areas: undefined;
  Group: undefined;
  GroupForm: {mode: 'create' | 'join'; joinCode?: string};
  ProfileForm: undefined;
  Availability: undefined;
  Import: undefined;
  Export: undefined;
  Privacy: undefined;
  Safety: undefined;
  Pin: {to: 'choose' | 'turnOff'};
  DeleteAccount: undefined;
  Erase: undefined;
  Sync: undefined;
};

export type ScreenOf<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route list from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
