import {useCallback, useSyncExternalStore} from 'react';
import {reportError} from '../services/device/crashReports';
import type {Preferences} from '../types/services';

/** A remembered choice, from the client's preferences or the session's. */
export function usePreference<Value>(
  preferences: Preferences,
  name: string,
  initial: Value,
): [Value, (value: Value) => void] {
  const stored = useSyncExternalStore(preferences.subscribe, () => preferences.getState()[name] as Value | undefined);
  const set = useCallback((value: Value) => void preferences.set(name, value).catch(reportError), [preferences, name]);
  return [stored ?? initial, set];
}
