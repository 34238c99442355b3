import type {Edit} from './index';

declare module './services' {
  interface LocalStore {
    /** As `write`, but the server is not told until `release`, or the app's next start. Till then it can be taken back. */
    writeUnsent: (edit: Edit) => Promise<{takeBack: () => Promise<void>; release: () => void}>;
  }
}
