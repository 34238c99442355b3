import type {Pin} from '@rvt/rules';
import {useRef, useState} from 'react';
import {locate} from '../../services/device/location';

type Here = {state: 'off' | 'locating' | 'denied' | 'unavailable'; pin?: undefined} | {state: 'found'; pin: Pin};

/** Where the phone is, found when asked. It is held in memory alone: never stored, and never sent. */
export function useHere(): [Here, toggle: () => void] {
  const [here, setHere] = useState<Here>({state: 'off'});
  const asked = useRef(0);
  const toggle = async (): Promise<void> => {
    const turn = ++asked.current;
    if (here.state === 'found' || here.state === 'locating') {
      return setHere({state: 'off'});
    }
    setHere({state: 'locating'});
    const fix = await locate();
    if (turn === asked.current) {
      setHere('pin' in fix ? {state: 'found', pin: fix.pin} : {state: fix.problem});
    }
  };
  return [here, toggle];
}
