import {useState} from 'react';

/** Follows `value`, but stands still while `held`, unless `key` changes. */
export function useHeld<Value>(value: Value, held: boolean, key?: string): Value {
  const [kept, setKept] = useState({value, key});
  const stands = held && kept.key === key;
  if (!stands && (kept.value !== value || kept.key !== key)) {
    setKept({value, key});
  }
  return stands ? kept.value : value;
}
