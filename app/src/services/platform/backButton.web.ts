/**
 * Makes a browser's Back button work as Android's does: it closes a dialog, else undoes a step, else leaves a screen.
 * The history holds one entry for each screen that can be left, and an entry says nothing but its depth.
 */
import type {Screens} from '../../types/platform';

const takers: (() => void)[] = [];
let screens: Screens | undefined;
let depth = 0;
let isMoving = false;

/** False for an entry that is not ours: the first, or one that a link's fragment has just added. */
function readEntry(): boolean {
  const stored: number | undefined = history.state?.depth;
  depth = stored ?? 0;
  history.replaceState({depth}, '');
  return stored !== undefined;
}

/** Chromium's Back skips entries that were added without a tap, so those up to `standing` are used again. */
function alignHistory(standing = depth): void {
  if (isMoving) {
    return;
  }
  const wanted = Math.max(screens?.depth() ?? 0, Math.sign(takers.length));
  if (wanted !== depth && wanted <= Math.max(depth, standing)) {
    isMoving = true;
    history.go(wanted - depth);
    return;
  }
  while (depth < wanted) {
    history.pushState({depth: ++depth}, '');
  }
}

/** Waits for React's commit, in which one dialog may go and another come. */
const alignSoon = (standing?: number): void => queueMicrotask(() => alignHistory(standing));

readEntry();
addEventListener('popstate', () => {
  const from = depth;
  const isBack = readEntry() && depth < from && !isMoving;
  isMoving = false;
  if (isBack) {
    (takers.at(-1) ?? screens?.goBack)?.();
  }
  alignSoon(isBack ? from : undefined);
});

export function takeBackButton(onBack: () => void): () => void {
  takers.push(onBack);
  alignSoon();
  return () => {
    takers.splice(takers.indexOf(onBack), 1);
    alignSoon();
  };
}

export function followScreens(latest: Screens): void {
  screens = latest;
  alignSoon();
}
