/** From an emailed code to a running session. On a phone with no account, the user is asked in between. */
import type {SignIn} from '@rvt/rules';
import type {Platform} from '../types/platform';
import type {Client, Joining} from '../types/services';
import type {Accounts, OpenAccount} from './accounts';
import {whoWouldSee} from './alone/join';
import {deviceHeaders, stayListed} from './devices';
import type {Erasures} from './erasure';
import {authorize, tellOfSignOut} from './http/authorize';
import {createCall} from './http/call';
import {serverUrlFrom} from './http/serverUrl';
import type {SessionKeeper} from './sessionKeeper';

interface Verified {
  serverUrl: string;
  reply: SignIn;
  deviceKey: string;
  /** The account has hidden records on this phone. */
  resumed: boolean;
}

interface Parts {
  accounts: Accounts;
  keeper: SessionKeeper;
  erasures: Erasures;
  /** Opens whichever account storage names. */
  reopen: () => Promise<void>;
}

type MayJoin = (joining: Joining) => Promise<boolean>;

export function createSignIn(platform: Platform, {accounts, keeper, erasures, reopen}: Parts): Client['verifyCode'] {
  async function verify(serverUrl: string, data: {email: string; code: string}): Promise<Verified> {
    const call = createCall(platform, serverUrl);
    const keptKey = await erasures.keyToResume({serverUrl, email: data.email});
    const deviceKey = keptKey ?? platform.newId();
    const headers = deviceHeaders(platform, deviceKey);
    const reply = await call<SignIn>({method: 'POST', url: '/auth/verify', data, headers, expect: 'refreshToken'});
    return {serverUrl, reply, deviceKey, resumed: keptKey !== undefined};
  }

  async function enter({serverUrl, reply, deviceKey}: Verified, joining?: OpenAccount): Promise<void> {
    keeper.begin(await accounts.enter(serverUrl, reply, deviceKey, joining?.name), reply);
  }

  /** Unless the user agrees, the new session is ended again. */
  async function agreesToJoin({serverUrl, reply, resumed}: Verified, mayJoin: MayJoin): Promise<boolean> {
    const call = authorize(createCall(platform, serverUrl), reply, {save: async () => {}, onRejected: () => {}});
    const isEmpty = keeper.current?.session.store.getState().records.size === 0;
    let agreed = false;
    try {
      agreed = isEmpty || (await mayJoin(await whoWouldSee(call, reply)));
      return agreed;
    } finally {
      if (!agreed && resumed) {
        stayListed(call).catch(() => undefined);
      } else if (!agreed) {
        tellOfSignOut(call);
      }
    }
  }

  async function join(verified: Verified): Promise<void> {
    if (!keeper.current?.session.alone) {
      return;
    }
    const alone = await keeper.stop();
    try {
      await enter(verified, alone);
    } catch (error) {
      // Storage says on which side of the join the phone has come to rest.
      await reopen();
      throw error;
    }
  }

  return async (typedUrl, email, code, mayJoin = async () => false) => {
    const serverUrl = serverUrlFrom(typedUrl);
    const toJoin = await keeper.inTurn(async () => {
      // A second tap on the button finds the first one's session, and does nothing.
      if (!keeper.current) {
        await enter(await verify(serverUrl, {email, code}));
      }
      return keeper.current?.session.alone && verify(serverUrl, {email, code});
    });
    if (toJoin && (await agreesToJoin(toJoin, mayJoin))) {
      await keeper.inTurn(join, toJoin);
    }
  };
}
