/** A new version waits beside the running one, which keeps its own files, until a reload would interrupt nothing. */
import {isUpdatePostponed} from '../src/hooks/usePostponeUpdate';

const ASK_SERVER_MS = 60_000;
const LOOK_MS = 1_000;
/** Longer than Undo is offered. */
const AT_REST_MS = 10_000;

/** `runsApp` is false in a tab that waits for another, and so cannot know whether a form is open there. */
export async function keepUpToDate(runsApp: () => boolean): Promise<void> {
  const {serviceWorker} = navigator;
  const {controller} = serviceWorker;
  let touchedAt = -Infinity;
  for (const type of ['pointerdown', 'keydown', 'wheel']) {
    addEventListener(type, () => (touchedAt = performance.now()), {capture: true, passive: true});
  }
  const registration = await serviceWorker.register('/sw.js');
  const running = controller ?? (await serviceWorker.ready).active!;

  function moveOn(): void {
    if (isUpdatePostponed() || performance.now() - touchedAt < AT_REST_MS) {
      return;
    }
    if (running.state === 'redundant') {
      clearInterval(looking);
      location.reload();
    } else if (runsApp()) {
      registration.waiting?.postMessage({type: 'SKIP_WAITING'});
    }
  }
  const looking = setInterval(moveOn, LOOK_MS);
  running.addEventListener('statechange', moveOn);

  // With no network the question fails, and is asked again later.
  const askServer = (): unknown => document.hidden || registration.update().catch(() => undefined);
  setInterval(askServer, ASK_SERVER_MS);
  document.addEventListener('visibilitychange', askServer);
}
