/** Describes to the user what the database enforces. Nothing here grants access. */
import type {ReturnVisit} from './entities/index.ts';
import type {Instant, Member} from './model.ts';

type Held = Pick<ReturnVisit, 'ownerId' | 'holderId' | 'groupId' | 'loanEndsAt'>;

export type Standing = 'owner' | 'holder' | 'overseer';

export const holderAt = (rv: Held, now: Instant): string =>
  rv.loanEndsAt !== null && rv.loanEndsAt <= now ? rv.ownerId : rv.holderId;

/** Everyone who can read an RV, each once, by their strongest standing. */
export function viewersOf(rv: Held, members: readonly Member[], now: Instant): {userId: string; standing: Standing}[] {
  const overseers = members.filter(
    member => rv.groupId !== null && member.role === 'overseer' && member.membership === 'active',
  );
  const viewers: {userId: string; standing: Standing}[] = [
    {userId: rv.ownerId, standing: 'owner'},
    {userId: holderAt(rv, now), standing: 'holder'},
    ...overseers.map(({id}) => ({userId: id, standing: 'overseer' as const})),
  ];
  return viewers.filter(({userId}, index) => viewers.findIndex(viewer => viewer.userId === userId) === index);
}
