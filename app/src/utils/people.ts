import {holderAt, type Member, type ReturnVisit, type Transfer} from '@rvt/rules';
import {t} from '../i18n';
import type {Account} from '../types';
import {compareNames} from './words';

const nameKey = ({displayName}: Member): string => displayName.trim().replace(/\s+/g, ' ').normalize().toLowerCase();

/** The active members who share this one's name, itself included. Every phone gets them in the same order. */
export const namesakesOf = ({members}: Account, member: Member): Member[] =>
  members.filter(other => other.membership === 'active' && nameKey(other) === nameKey(member));

/** A name as the whole group reads it. Namesakes are numbered, since email and home area are not everyone's to see. */
export function memberName(account: Account, member: Member): string {
  const namesakes = namesakesOf(account, member);
  const number = namesakes.findIndex(({id}) => id === member.id) + 1;
  return namesakes.length > 1 && number > 0
    ? t('group.namesake.name', {name: member.displayName, number})
    : member.displayName;
}

/**
 * "You", a member's name, or "Former member" for anyone who has left the group or deleted their account.
 * A transfer or an invitation has its own copy of a name, which stands in for the first and the last of those.
 */
export function nameOf(account: Account, userId: string | null, knownAs?: string | null): string {
  const member = account.members.find(({id}) => id === userId);
  if (userId === account.me.id && !knownAs) {
    return t('common.you');
  }
  return member
    ? memberName(account, member)
    : (knownAs ?? t(userId && account.group?.paused ? 'restore.member' : 'common.formerMember'));
}

export const namesIn = (account: Account, transfer: Transfer): Record<'from' | 'to' | 'by', string> => ({
  from: nameOf(account, transfer.fromId, transfer.fromName),
  to: nameOf(account, transfer.toId, transfer.toName),
  by: nameOf(account, transfer.suggestedBy),
});

/** Only a member of a working group knows who is in it. */
export const hasLeft = ({me, group, members}: Account, userId: string | null): boolean =>
  me.membership === 'active' && !group?.paused && !members.some(({id}) => id === userId);

/** The group's active members other than the user, by name. */
export const otherMembers = ({me, members}: Account): Member[] =>
  members
    .filter(member => member.membership === 'active' && member.id !== me.id)
    .sort((a, b) => compareNames(a.displayName, b.displayName));

/** Owned, or held while the loan runs. An overseer's phone also holds the group's RVs, which are not theirs to visit. */
export const isMine = (rv: ReturnVisit, userId: string): boolean =>
  rv.ownerId === userId || (rv.holderId === userId && holderAt(rv, new Date().toISOString()) === userId);

export const isOverseer = ({me}: Account): boolean => me.membership === 'active' && me.role === 'overseer';

/** A member, or someone who has asked to be one. */
export const hasGroup = ({me}: Account): boolean => me.membership === 'active' || me.membership === 'pending';

export const isAdmin = ({me, group}: Account): boolean => group?.createdBy === me.id;

/** An admin cannot go, while others remain, without naming who takes over. */
export const needsSuccessor = (account: Account): boolean => isAdmin(account) && otherMembers(account).length > 0;

/** Those whom the user, as admin, has yet to approve. */
export const askingToJoin = (account: Account): Member[] =>
  isAdmin(account) ? account.members.filter(member => member.membership === 'pending') : [];
