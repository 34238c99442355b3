import {useEffect, useEffectEvent} from 'react';

export function useTypedKeys(onKey: (key: string) => void): void {
  const listener = useEffectEvent((event: KeyboardEvent) => {
    // A key that is held down must not use up the tries.
    if (!event.repeat && !event.ctrlKey && !event.metaKey) {
      onKey(event.key);
    }
  });
  useEffect(() => {
    addEventListener('keydown', listener);
    return () => removeEventListener('keydown', listener);
  }, []);
}
