import type {Member} from '@rvt/rules';
import type {KnownGroup, KnownMember} from '../../types/restore';

export type Difference =
  {kind: 'wasOut' | 'wasPublisher' | 'wasOverseer'; member: Member} | {kind: 'wasIn'; member: KnownMember};

/** Someone whom the backup did not know comes back under a new id, so a name that is free stands for them. */
export function differencesFrom({members: known}: KnownGroup, members: Member[], myId: string): Difference[] {
  const others = members.filter(({id, membership}) => membership === 'active' && id !== myId);
  const absent = known.filter(({id}) => id !== myId && !others.some(member => member.id === id));
  const present = others.flatMap((member): Difference[] => {
    const namesake = absent.findIndex(({displayName}) => displayName === member.displayName);
    const before = known.find(({id}) => id === member.id) ?? (namesake < 0 ? undefined : absent.splice(namesake, 1)[0]);
    if (!before) {
      return [{kind: 'wasOut', member}];
    }
    return before.role === member.role
      ? []
      : [{kind: before.role === 'overseer' ? 'wasOverseer' : 'wasPublisher', member}];
  });
  return [...present, ...absent.map((member): Difference => ({kind: 'wasIn', member}))];
}
