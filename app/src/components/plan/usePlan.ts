import {
  bookedCounts,
  fold,
  holderAt,
  lastVisitOn,
  placeOf,
  planOf,
  type Day,
  type Pin,
  type Place,
  type Plan,
} from '@rvt/rules';
import memoize from 'lodash/memoize';
import uniqBy from 'lodash/uniqBy';
import {useCallback, useMemo} from 'react';
import {useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {afterPaint} from '../../hooks/afterPaint';
import {useDeferredSnapshot} from '../../hooks/useDeferredSnapshot';
import {usePreference} from '../../hooks/usePreference';
import {reportError} from '../../services/device/crashReports';
import {compareNames} from '../../utils/words';

/** Stored, because a phone may close the app between two doors. */
interface Held {
  day: Day;
  places: Record<string, Place>;
}

const HELD = 'planPlaces';

interface DayPlan {
  plan: Plan;
  counts: ReadonlyMap<Day, number>;
  areas: string[];
  /** Whether anyone at all can be ordered by distance. */
  hasPins: boolean;
  /** Call before anything that may log a visit, so that the row stays where it is. */
  holdPlace: (rvId: string) => void;
}

/** The plan over the RVs that the user makes the calls on: one that is lent out is in its holder's plan. */
export function usePlan(day: Day, area: string | null, from?: Pin): DayPlan {
  const {userId, store, preferences} = useSession();
  const {records} = useDeferredSnapshot();
  const today = useToday();
  const [held] = usePreference<Held | null>(preferences, HELD, null);
  const places = held?.day === today ? held.places : undefined;

  const [tended, areas, hasPins] = useMemo(() => {
    const now = new Date().toISOString();
    const all = [...records.values()].filter(({rv}) => holderAt(rv, now) === userId);
    const named = new Set(all.flatMap(({rv}) => (rv.area && rv.status !== 'archived' ? [rv.area] : [])));
    const folded = memoize(fold);
    return [
      area === null ? all : all.filter(({rv}) => folded(rv.area ?? '') === folded(area)),
      uniqBy([...named], fold).sort(compareNames),
      all.some(({rv}) => rv.lat !== null),
    ];
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A loan ends at midnight.
  }, [records, userId, area, today]);
  const plan = useMemo(() => planOf(tended, {day, today, places, from}), [tended, day, today, places, from]);
  const counts = useMemo(() => bookedCounts(tended, {today, places}), [tended, today, places]);

  const holdPlace = useCallback(
    (rvId: string) => {
      const record = store.getState().records.get(rvId);
      if (record && !lastVisitOn(record.visits, today)) {
        afterPaint(() => {
          const before = preferences.getState()[HELD] as Held | undefined;
          const others = before?.day === today ? before.places : {};
          preferences.set(HELD, {day: today, places: {...others, [rvId]: placeOf(record.rv)}}).catch(reportError);
        });
      }
    },
    [store, preferences, today],
  );
  return {plan, counts, areas, hasPins, holdPlace};
}
