import {useState} from 'react';

/** Follows `value`, but stands still while `frozen`, unless `key` changes. */
export function useFrozen<Value>(value: Value, frozen: boolean, key?: string): Value {
  const [kept, setKept] = useState({value, key});
  const stands = frozen && kept.key === key;
  if (!stands && (kept.value !== value || kept.key !== key)) {
    setKept({value, key});
  }
  return stands ? kept.value : value;
}
