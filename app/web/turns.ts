/** A link from an email opens a new tab, and the old one is hard to find on a phone. So a hidden tab gives way. */
import {isUpdatePostponed} from '../src/hooks/usePostponeUpdate';
import {client} from '../src/services';

const ASK_EVERY_MS = 1_000;

const tabs = new BroadcastChannel('turns');
let asking: ReturnType<typeof setInterval> | undefined;

export function askForTurn(): void {
  const ask = (): unknown => document.hidden || tabs.postMessage(null);
  ask();
  asking = setInterval(ask, ASK_EVERY_MS);
}

/** A reload frees the store. Whatever postpones an update postpones this too, except sign-in, whose step is stored. */
export function takeTurn(): void {
  clearInterval(asking);
  tabs.onmessage = () => {
    if (document.hidden && (client.getState().phase === 'signedOut' || !isUpdatePostponed())) {
      tabs.onmessage = null;
      location.reload();
    }
  };
}
