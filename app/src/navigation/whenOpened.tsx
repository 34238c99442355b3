import {Suspense, lazy, type ComponentType} from 'react';
import {Spinner} from '../components/display/Spinner';

/** A screen whose code, with the libraries under it, is loaded only when it is first opened. */
export function whenOpened(load: () => Promise<ComponentType>): ComponentType {
  const Loaded = lazy(async () => ({default: await load()}));
  return () => (
    <Suspense fallback={<Spinner />}>
      <Loaded />
    </Suspense>
  );
}
