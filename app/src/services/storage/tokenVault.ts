import type {Tokens} from '@rvt/rules';
import type {Keychain} from '../../types/platform';

export interface TokenVault {
  read: () => Promise<Tokens | null>;
  write: (tokens: Tokens) => Promise<void>;
}

/** Tokens are stored with their account's name, so that leftovers can never be used for someone else. */
export function createTokenVault(keychain: Keychain, account: string): TokenVault {
  return {
    async read() {
      const secret = await keychain.read();
      const stored = secret === null ? null : (JSON.parse(secret) as {account: string; tokens: Tokens});
      return stored?.account === account ? stored.tokens : null;
    },
    write: ({accessToken, refreshToken}) =>
      keychain.write(JSON.stringify({account, tokens: {accessToken, refreshToken}})),
  };
}
