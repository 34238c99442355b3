import type {AxiosRequestConfig} from 'axios';
import type {Clock} from '../../types/platform';

const SILENCE_MS = 15_000;
/** A byte counts as sent once the system has it, and nothing is heard while it drains. This is 80 kbit/s. */
const SLOWEST_BYTES_PER_MS = 10;

type Watched = Pick<AxiosRequestConfig, 'signal' | 'onUploadProgress' | 'onDownloadProgress'>;

/** Calls a request off when nothing has moved for a while, however long the whole of it takes. */
export async function untilSilent<Reply>(clock: Clock, request: (watched: Watched) => Promise<Reply>): Promise<Reply> {
  const controller = new AbortController();
  let cancel: (() => void) | undefined;
  let ended = false;

  function wait(extra: number): void {
    cancel?.();
    cancel = ended ? undefined : clock.after(SILENCE_MS + extra, () => controller.abort());
  }

  wait(0);
  try {
    return await request({
      signal: controller.signal,
      onUploadProgress: ({loaded}) => wait(Math.floor(loaded / SLOWEST_BYTES_PER_MS)),
      onDownloadProgress: () => wait(0),
    });
  } finally {
    ended = true;
    cancel?.();
  }
}
