import type {LocalPushChannel} from './pushTypes';

/** In a browser the Inbox tab's badge is the only notice. */
export const pushChannel: LocalPushChannel | null = null;
