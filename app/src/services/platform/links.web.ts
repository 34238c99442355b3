/** Only one tab runs the app, so a link that opens another is passed on to it. */
const tabs = new BroadcastChannel('links');
let listening: ((url: string) => void) | undefined;
let waiting: string | undefined;

/** Takes the fragment out of the address, so that a reload does not bring it again. */
function take(address: string): void {
  const {origin, hash} = new URL(address);
  if (!hash) {
    return;
  }
  history.replaceState(history.state, '', '/');
  const url = `${origin}/${hash}`;
  if (listening) {
    listening(url);
  } else {
    waiting = url;
    tabs.postMessage(url);
  }
}

take(location.href);
addEventListener('hashchange', ({newURL}) => take(newURL));
tabs.onmessage = ({data}) => listening?.(data);

export function onLink(listener: (url: string) => void): () => void {
  listening = listener;
  if (waiting) {
    listener(waiting);
    waiting = undefined;
  }
  return () => (listening = undefined);
}
