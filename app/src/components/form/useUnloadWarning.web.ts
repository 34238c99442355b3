import {useEffect} from 'react';

export function useUnloadWarning(unsaved: boolean): void {
  useEffect(() => {
    const ask = (event: Event): void => event.preventDefault();
    if (unsaved) {
      addEventListener('beforeunload', ask);
    }
    return () => removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
