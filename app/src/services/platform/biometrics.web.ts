import type {Biometrics} from '../../types/lock';

/** In a browser the lock has only its PIN. */
export const biometrics: Biometrics | undefined = undefined;
