import type {Tokens} from '@rvt/rules';
import {isRefusal, type Call, type Request} from './call';

interface TokenKeeper {
  save: (tokens: Tokens) => Promise<void>;
  /** The server turned the refresh token down. */
  onRejected: () => void;
  /** The headers by which the server knows this device. */
  identify?: () => Promise<Record<string, string>>;
}

const SIGN_OUT: Request = {method: 'POST', url: '/auth/sign-out', data: {}};

const bearer = ({accessToken}: Tokens): Request['headers'] => ({Authorization: `Bearer ${accessToken}`});

/** Ends a session that has only just begun. */
export const signOutOf = (call: Call, tokens: Tokens): Promise<void> => call({...SIGN_OUT, headers: bearer(tokens)});

/** The phone no longer has the tokens, so telling the server is a courtesy that need not be waited for. */
export const tellOfSignOut = (signed: Call): void => void signed(SIGN_OUT).catch(() => undefined);

/** Signs each request, and answers a 401 with one refresh, shared by every request that is waiting. */
export function authorize(call: Call, initial: Tokens, {save, onRejected, identify}: TokenKeeper): Call {
  let tokens = initial;
  let refreshing: Promise<void> | undefined;

  async function refresh(): Promise<void> {
    try {
      const data = {refreshToken: tokens.refreshToken};
      const headers = await identify?.();
      const renewed = await call<Tokens>({method: 'POST', url: '/auth/refresh', data, headers, expect: 'refreshToken'});
      // Saved before use, so that a kill never leaves the keychain with a token that the server has retired.
      await save(renewed);
      tokens = renewed;
    } catch (error) {
      if (isRefusal(error, 400, 401)) {
        onRejected();
      }
      throw error;
    } finally {
      refreshing = undefined;
    }
  }

  const signed = <Reply>(request: Request): Promise<Reply> => call({...request, headers: bearer(tokens)});

  return async <Reply>(request: Request): Promise<Reply> => {
    const used = tokens;
    try {
      return await signed(request);
    } catch (error) {
      if (!isRefusal(error, 401)) {
        throw error;
      }
      if (tokens === used) {
        await (refreshing ??= refresh());
      }
      return signed(request);
    }
  };
}
