// Runs before a release bundle, in its realm, and stands in for all that the native side would install there.
// `host` gives it timers, and takes the errors and the text that reach the screen.
/* global host */
(() => {
  const nothing = () => undefined;
  /** An object on which every method exists. */
  const stub = (known = {}, method = nothing) =>
    new Proxy(known, {get: (_, name) => (name in known || name === 'then' ? known[name] : method)});
  const withConstants = constants => ({...constants, getConstants: () => constants});
  const answer = value => async () => value;

  const screen = {width: 390, height: 844, scale: 2, fontScale: 1};
  const frame = {x: 0, y: 0, ...screen};
  const insets = {top: 0, right: 0, bottom: 0, left: 0};
  const modules = {
    AppState: withConstants({initialAppState: 'active'}),
    BlobModule: withConstants({BLOB_URI_SCHEME: 'blob', BLOB_URI_HOST: null}),
    DeviceInfo: withConstants({Dimensions: {window: screen, screen}}),
    ExceptionsManager: {reportException: ({message, isFatal}) => isFatal && host.fail(message)},
    IntentAndroid: {getInitialURL: answer(null)},
    LinkingManager: {getInitialURL: answer(null)},
    NativeMicrotasksCxx: {queueMicrotask: host.queueMicrotask},
    NativePerformanceCxx: {now: Date.now, timeOrigin: () => 0, getSupportedPerformanceEntryTypes: () => []},
    NotifeeApiModule: {getDisplayedNotifications: answer([])},
    PlatformConstants: withConstants({reactNativeVersion: {major: 0, minor: 0}, Version: 36, osVersion: '26.0'}),
    RNAsyncStorage: {getKeys: answer([]), getValues: answer([])},
    RNBackgroundFetch: {configure: answer(2)},
    RNCNetInfo: {getCurrentState: answer({type: 'wifi', isConnected: true})},
    RNCSafeAreaContext: withConstants({initialWindowMetrics: {insets, frame}}),
    RNLocalize: {
      getCountry: () => 'US',
      getLocales: () => [{languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false}],
      getTimeZone: () => 'UTC',
    },
    SourceCode: withConstants({scriptURL: 'file:///index.bundle'}),
  };
  const unlinked = ['RNSentry'];
  const nativeModule = name => (unlinked.includes(name) ? null : stub({getConstants: () => ({}), ...modules[name]}));

  let dispatch;
  const renderer = {
    registerEventHandler: handler => (dispatch = handler),
    createNode(_tag, view, _root, props, instance) {
      if (view === 'RCTRawText') {
        host.show(props.text);
      } else if (view === 'RNCSafeAreaProvider') {
        // It draws nothing until it has been told the insets.
        host.setTimeout(() => dispatch(instance, 'topInsetsChange', {insets, frame}), 0);
      }
      return {};
    },
  };

  Object.assign(globalThis, {
    RN$Bridgeless: true,
    RN$registerCallableModule: nothing,
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: stub(),
    __workletsModuleProxy: stub({}, () => ({})),
    nativeFabricUIManager: stub(renderer, () => ({})),
    nativeLoggingHook: nothing,
    nativeModuleProxy: new Proxy({}, {get: (_, name) => nativeModule(name)}),
    setTimeout: host.setTimeout,
    clearTimeout: host.clearTimeout,
    setInterval: nothing,
    clearInterval: nothing,
    requestAnimationFrame: nothing,
    cancelAnimationFrame: nothing,
  });
})();
