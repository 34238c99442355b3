import {problem, type SignIn, type User} from '@rvt/rules';
import {Failure} from '../failure';
import {signOutOf} from '../http/authorize';
import type {Call} from '../http/call';

export interface AccountProof {
  requestCode: () => Promise<void>;
  /** Rejects unless the code signs in to this very account. */
  verify: (code: string) => Promise<void>;
}

/** A second sign-in, ended at once. The running session, its queue and an open form are left alone. */
export function proveAccount(call: Call, {id, email}: User): AccountProof {
  return {
    requestCode: () => call({method: 'POST', url: '/auth/code', data: {email}}),
    async verify(code) {
      const data = {email, code};
      const reply = await call<SignIn>({method: 'POST', url: '/auth/verify', data, expect: 'refreshToken'});
      await signOutOf(call, reply).catch(() => undefined);
      if (reply.user.id !== id) {
        throw new Failure('refused', problem('not_signed_in'), 401);
      }
    },
  };
}
