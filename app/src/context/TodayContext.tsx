import {localDay, type Day} from '@rvt/rules';
import {createContext, useContext, useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {AppState} from 'react-native';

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
    const returning = AppState.addEventListener('change', look);
    return () => {
      clearInterval(timer);
      returning.remove();
    };
  }, []);
  return <TodayContext value={today}>{children}</TodayContext>;
}
