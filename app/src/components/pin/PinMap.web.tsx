/** Mapbox's browser library is licensed apart from its phone SDKs, so the browser build has no map. */
export const PinMap = (): null => null;
