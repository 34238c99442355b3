import {createRoot} from 'react-dom/client';
import App from '../App';
import {AlreadyOpen} from './AlreadyOpen';

/** Two tabs would each keep a queue of their own under the same keys, so only the holder of this lock runs the app. */
const STORE_LOCK = 'return-visits';

const root = createRoot(document.getElementById('root')!);

/** Never resolves, which holds the lock until the tab closes. */
function runApp(): Promise<never> {
  root.render(<App />);
  return new Promise(() => {});
}

void navigator.locks.request(STORE_LOCK, {ifAvailable: true}, lock => {
  if (lock) {
    return runApp();
  }
  root.render(<AlreadyOpen />);
  return navigator.locks.request(STORE_LOCK, runApp);
});

// Asks the browser not to evict unsynced changes when the disk runs low.
void navigator.storage.persist();
