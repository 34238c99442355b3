import {localDay, type Day} from '@rvt/rules';
import {createContext, useContext, useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {foreground} from '../services/platform/foreground';

/** Looking often, rather than setting a timer for midnight, also catches a change of zone or clock. */
const LOOK_EVERY_MS = 5_000;

const currentDay = (): Day => localDay(new Date());

const TodayContext = createContext(currentDay());

export const useToday = (): Day => useContext(TodayContext);

export function TodayProvider({children}: {children: ReactNode}): ReactElement {
  const [today, setToday] = useState(currentDay);
  useEffect(() => {
    const look = (): void => setToday(currentDay());
    const timer = setInterval(look, LOOK_EVERY_MS);
    const unsubscribe = foreground.subscribe(look);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return <TodayContext value={today}>{children}</TodayContext>;
}
