import {createRoot} from 'react-dom/client';
import 'virtual:icon-font.css';
import App from '../App';
import {peekAtPreferences} from '../src/services';
import {resumeLanguage} from '../src/services/language';
import {AlreadyOpen} from './AlreadyOpen';
import {askForTurn, takeTurn} from './turns';
import {keepUpToDate} from './updates';

/** Two tabs would each keep a queue under the same keys, so only this lock's holder runs the app, in every release. */
const STORE_LOCK = 'return-visits';

// browser-check.js has already said why this browser cannot run the app.
if (document.querySelector('#root > .cannot-start')) {
  throw new Error('Unsupported browser');
}

const root = createRoot(document.getElementById('root')!);
let runsApp = false;

/** Never resolves, which holds the lock until the tab closes. */
function runApp(): Promise<never> {
  runsApp = true;
  takeTurn();
  root.render(<App />);
  return new Promise(() => {});
}

void navigator.locks.request(STORE_LOCK, {ifAvailable: true}, async lock => {
  if (lock) {
    return runApp();
  }
  const chosen = await peekAtPreferences().catch(() => undefined);
  await resumeLanguage(chosen?.language);
  root.render(<AlreadyOpen appearance={chosen?.appearance} />);
  askForTurn();
  return navigator.locks.request(STORE_LOCK, runApp);
});

// Where the worker cannot be fetched, the app runs without it until the next start.
keepUpToDate(() => runsApp).catch(() => undefined);

// Asks the browser not to evict unsynced changes when the disk runs low. Chromium agrees once the app is installed.
const askToKeep = (): Promise<boolean> => navigator.storage.persist();
void askToKeep();
addEventListener('appinstalled', askToKeep);
