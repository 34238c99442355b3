import {useEffect, useState} from 'react';
import type * as Part from './SignedIn';

const RETRY_MS = 3000;

/** A browser remembers a failed import until the page is loaded again, which can work only once the server answers. */
async function reloadWhenReachable(): Promise<void> {
  do {
    await new Promise(resolve => setTimeout(resolve, RETRY_MS));
  } while (!(await fetch('/health').catch(() => undefined))?.ok);
  location.reload();
}

let loading: Promise<typeof Part> | undefined;
const load = (): Promise<typeof Part> => (loading ??= import('./SignedIn'));

// Once the files are stored, it costs no download to read them while the store opens.
if (navigator.serviceWorker?.controller) {
  void load();
}

/** Not `lazy`, since React leaves a fallback up for 300 ms. */
export function useSignedIn(needed: boolean): typeof Part | undefined {
  const [part, setPart] = useState<typeof Part>();
  useEffect(() => {
    if (needed) {
      load().then(setPart, reloadWhenReachable);
    }
  }, [needed]);
  return part;
}
