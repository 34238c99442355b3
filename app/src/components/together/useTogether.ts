import {
  dayOf,
  fold,
  invitationStep,
  isPlannedOn,
  stepOf,
  type Day,
  type PartnerRequest,
  type Transfer,
} from '@rvt/rules';
import {useEffect, useMemo, useState} from 'react';
import {useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useDeferredSnapshot} from '../../hooks/useDeferredSnapshot';
import {newsOn} from '../../services/inbox/news';
import {isMine} from '../../utils/people';
import {isIntroduced, myInvitations, myTransfers} from '../../utils/transfers';
import {compareNames} from '../../utils/words';

export interface Together {
  /** Accepted transfers from the user, by name. */
  toMake: Transfer[];
  /** Accepted transfers to the user. */
  awaited: Transfer[];
  /** Those introduced and completed since the Plan was opened. A permanent one has left the phone. */
  handedOver: Transfer[];
  /** Accepted for the chosen day, by time. */
  invitations: PartnerRequest[];
  /** The day of each accepted invitation that is no booked call of the user's own. */
  otherDays: Day[];
}

function useHandedOver(toMake: readonly Transfer[]): Transfer[] {
  const {store} = useSession();
  const [introduced, setIntroduced] = useState<readonly Transfer[]>([]);
  useEffect(() => {
    // Read from the store itself, because a quick sync can take the record away between two renders.
    const note = (): void => {
      const made = toMake.filter(transfer => isIntroduced(transfer, store.getState().records.get(transfer.rvId)));
      if (made.length > 0) {
        setIntroduced(known => [...known.filter(({id}) => !made.some(one => one.id === id)), ...made]);
      }
    };
    note();
    return store.subscribe(note);
  }, [store, toMake]);
  const {account, records} = store.getState();
  return introduced.filter(({id, rvId}) => {
    const now = records.get(rvId)?.transfers.find(transfer => transfer.id === id);
    return (
      !toMake.some(transfer => transfer.id === id) && (now?.state === 'completed' || newsOn(account, 'handed_over', id))
    );
  });
}

/** The calls that the user makes with another member. An area narrows only those whose record is the user's own. */
export function useTogether(day: Day, area: string | null): Together {
  const snapshot = useDeferredSnapshot();
  const today = useToday();
  const {toMake, ...others} = useMemo(() => {
    const me = snapshot.account.me.id;
    const rvOf = ({rvId}: {rvId: string}) => snapshot.records.get(rvId)?.rv;
    const inArea = (row: Transfer | PartnerRequest): boolean =>
      area === null || row.fromId !== me || fold(rvOf(row)?.area ?? '') === fold(area);
    // Offline, the phone knows before the server that a loan has ended or an RV was archived.
    const stands = (request: PartnerRequest): boolean => {
      const rv = rvOf(request);
      return request.toId === me || (rv !== undefined && rv.status !== 'archived' && isMine(rv, me));
    };
    const accepted = myTransfers(snapshot).filter(
      transfer => day >= today && stepOf(transfer, today) === 'accepted' && inArea(transfer),
    );
    const invitations = myInvitations(snapshot).filter(request => stands(request) && inArea(request));
    return {
      toMake: accepted
        .filter(({fromId}) => fromId === me)
        .sort((a, b) => compareNames(rvOf(a)?.alias ?? '', rvOf(b)?.alias ?? '')),
      awaited: accepted.filter(({toId}) => toId === me),
      invitations: invitations
        .filter(request => isPlannedOn(request, day, today))
        .sort((a, b) => (a.proposedAt ?? '~').localeCompare(b.proposedAt ?? '~', 'en')),
      otherDays: invitations.flatMap(request => {
        const on = request.proposedAt && dayOf(request.proposedAt);
        const booked = on && request.fromId === me && rvOf(request)?.nextVisitAt?.startsWith(on);
        return on && !booked && invitationStep(request, today) === 'accepted' ? [on] : [];
      }),
    };
  }, [snapshot, day, today, area]);
  return {toMake, handedOver: useHandedOver(toMake), ...others};
}
