import {dedupeIntegration, globalHandlersIntegration, init} from '@sentry/browser';
import type {CrashOptions} from './sentry';

export {captureException} from '@sentry/browser';

export function start(options: CrashOptions): void {
  init({...options, integrations: [globalHandlersIntegration(), dedupeIntegration()]});
}
