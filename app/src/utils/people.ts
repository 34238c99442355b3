import {holderAt, type Member, type ReturnVisit} from '@rvt/rules';
import {t} from '../i18n';
import type {Account} from '../types';

/** "You", a member's name, or "Former member" for anyone who has left the group or deleted their account. */
export const nameOf = ({me, members}: Account, userId: string | null): string =>
  userId === me.id
    ? t('common.you')
    : (members.find(member => member.id === userId)?.displayName ?? t('common.formerMember'));

/** The group's active members other than the user, by name. */
export const otherMembers = ({me, members}: Account): Member[] =>
  members
    .filter(member => member.membership === 'active' && member.id !== me.id)
    .sort((a, b) => a.displayName.localeCompare(b.displayName));

/** Owned, or held while the loan runs. An overseer's phone also holds the group's RVs, which are not theirs to visit. */
export const isMine = (rv: ReturnVisit, userId: string): boolean =>
  rv.ownerId === userId || (rv.holderId === userId && holderAt(rv, new Date().toISOString()) === userId);

export const isOverseer = ({me}: Account): boolean => me.membership === 'active' && me.role === 'overseer';

export const isAdmin = ({me, group}: Account): boolean => group?.createdBy === me.id;

/** An admin cannot go, while others remain, without naming who takes over. */
export const needsSuccessor = (account: Account): boolean => isAdmin(account) && otherMembers(account).length > 0;

/** Those whom the user, as admin, has yet to approve. */
export const askingToJoin = (account: Account): Member[] =>
  isAdmin(account) ? account.members.filter(member => member.membership === 'pending') : [];
