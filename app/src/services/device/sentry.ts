import {
  createReactNativeRewriteFrames,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
  type ReactNativeOptions,
} from '@sentry/react-native';

export {captureException} from '@sentry/react-native';

export type CrashOptions = Pick<
  ReactNativeOptions,
  'dsn' | 'defaultIntegrations' | 'maxBreadcrumbs' | 'sendClientReports' | 'beforeSend'
>;

export function start(options: CrashOptions): void {
  init({
    ...options,
    // The native SDK sends its own reports, past `beforeSend`. react-native.config.js leaves it out of the build too.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    integrations: [reactNativeErrorHandlersIntegration(), createReactNativeRewriteFrames(), dedupeIntegration()],
  });
}
