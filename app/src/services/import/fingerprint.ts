import {NIL, v5} from 'uuid';

/** Short, and the same for the same value. It keeps no text that could be read back. */
export const fingerprint = (value: unknown): string => v5(JSON.stringify(value), NIL).slice(0, 18);
