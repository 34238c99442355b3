/** A second tap this soon is taken for a slip of the finger. */
export const DOUBLE_TAP_MS = 500;
