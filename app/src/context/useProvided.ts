import {useContext, type Context} from 'react';

/** For a context that has no value outside its provider. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('A hook was called outside its provider');
  }
  return value;
}
