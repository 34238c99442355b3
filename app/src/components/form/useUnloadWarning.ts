/** Only a browser can ask before it closes or reloads the app. */
export function useUnloadWarning(_unsaved: boolean): void {}
