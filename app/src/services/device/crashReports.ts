/** Crash reports. The SDK runs only once the server has named a DSN. */
import {allowListed} from './crashAllowList';

type Sdk = typeof import('./sentry');

let activeDsn: string | null = null;
let started: Promise<Sdk | null> = Promise.resolve(null);

/** Reports unhandled errors to `dsn` from now on. Null stops all reports. */
export function startCrashReports(dsn: string | null): void {
  if (dsn === activeDsn) {
    return;
  }
  activeDsn = dsn;
  started = dsn === null ? Promise.resolve(null) : start(dsn).catch(() => null);
}

async function start(dsn: string): Promise<Sdk> {
  const sdk = await import('./sentry');
  sdk.start({
    dsn,
    // The default integrations record taps, requests, console lines and sessions.
    defaultIntegrations: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    beforeSend: (event, hint) => (dsn === activeDsn ? allowListed(event, hint.originalException) : null),
  });
  return sdk;
}

/** Never throws and never waits. Whatever text the error holds stays on the phone. */
export function reportError(error: unknown): void {
  void started.then(sdk => sdk?.captureException(error));
}
