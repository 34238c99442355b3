/** A phone has only the keys on the screen. */
export const useTypedKeys: (onKey: (key: string) => void) => void = () => undefined;
