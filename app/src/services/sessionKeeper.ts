/** The one session that runs on this phone, and what the screens are told of it. */
import type {Tokens} from '@rvt/rules';
import pLimit from 'p-limit';
import type {Platform} from '../types/platform';
import type {AuthState} from '../types/services';
import type {Accounts, OpenAccount} from './accounts';
import {createCell} from './observable';
import {startSession, type RunningSession} from './session';

export class SessionKeeper {
  readonly auth = createCell<AuthState>({phase: 'opening'});
  /** Opening, signing in and signing out each finish before the next begins. */
  readonly inTurn = pLimit(1);
  current: (RunningSession & {account: OpenAccount}) | undefined;

  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    /** The server has ended the session, and its account now waits, hidden. */
    private readonly onHidden: () => void,
  ) {}

  begin(account: OpenAccount, tokens: Tokens | null): void {
    const running = startSession(this.platform, account, tokens, () => void this.inTurn(() => this.hide(running)));
    this.current = {...running, account};
    this.auth.set({phase: 'signedIn', session: running.session, serverUrl: account.serverUrl});
  }

  /** Resolves to the account that was open. The caller tells the screens what follows. */
  async stop(): Promise<OpenAccount | undefined> {
    const {current} = this;
    this.current = undefined;
    await current?.stop();
    return current?.account;
  }

  async wipe(): Promise<void> {
    const account = await this.stop();
    if (!account) {
      return;
    }
    try {
      await this.accounts.wipe(account);
    } catch (error) {
      this.auth.set({phase: 'unreadable'});
      throw error;
    }
    this.auth.set({phase: 'signedOut', ended: false, serverUrl: account.serverUrl});
  }

  /** Wipes an account, whether it is the open one or a hidden one. */
  async erase(account: Pick<OpenAccount, 'name' | 'serverUrl'>): Promise<void> {
    if (this.current?.account.name === account.name) {
      await this.wipe();
    } else if (await this.accounts.wipe(account)) {
      this.auth.set({phase: 'signedOut', ended: false, serverUrl: account.serverUrl});
    }
  }

  private async hide({session}: RunningSession): Promise<void> {
    const account = this.current?.session === session && (await this.stop());
    if (account) {
      await this.accounts.hide(account).catch(this.platform.reportError);
      this.auth.set({phase: 'signedOut', ended: true, serverUrl: account.serverUrl});
      this.onHidden();
    }
  }
}
