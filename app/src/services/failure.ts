import type {Problem} from '@rvt/rules';

/** Why a service call did not work. Its own message is the kind alone, so that it is safe to report. */
export class Failure extends Error {
  override name = 'Failure';

  constructor(
    /** `unreachable`: no answer from our server. `refused`: it answered with a problem. `storage`: the phone's own disk. */
    readonly kind: 'unreachable' | 'refused' | 'storage',
    readonly problem?: Problem,
    readonly status?: number,
    /** The side that must be updated, when that is why the call was refused. */
    readonly behind?: 'app' | 'server',
  ) {
    super(kind);
  }
}
