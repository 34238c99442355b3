import {createStore} from 'zustand/vanilla';
import type {Observable} from '../types';

export interface Cell<State> extends Observable<State> {
  /** Tells the listeners, unless this is the very value already held. */
  set: (state: State) => void;
}

export function createCell<State>(initial: State): Cell<State> {
  const {getState, setState, subscribe} = createStore<State>(() => initial);
  return {getState, subscribe, set: state => setState(() => state, true)};
}
