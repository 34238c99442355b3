/** How far someone has come on their way in. It is stored, since they leave the app to fetch their code. */
import {useEffect} from 'react';
import {useClient, useObservable} from '../context/ClientContext';
import {reportError} from '../services/device/crashReports';
import {invitationIn, type Invitation} from '../services/invitation';
import {onLink} from '../services/platform/links';
import {usePreference} from './usePreference';

const INVITATION = 'invitation';
const CODE_LIFE_MS = 600_000;

export interface Address {
  serverUrl: string;
  email: string;
  joinCode?: string;
}

export type SentCode = Address & {sentAt: number};

type Kept<Value> = [Value | undefined, (value: Value | undefined) => void];

export const useInvitation = (): Kept<Invitation> =>
  usePreference<Invitation | undefined>(useClient().preferences, INVITATION, undefined);

export const useSentCode = (): Kept<SentCode> =>
  usePreference<SentCode | undefined>(useClient().preferences, 'sentCode', undefined);

export const stillWorks = (sent: SentCode | undefined): boolean =>
  sent !== undefined && Date.now() - sent.sentAt < CODE_LIFE_MS;

/** For the app's root: keeps each invitation that arrives, and forgets the address once it has signed in. */
export function useWayIn(): void {
  const client = useClient();
  const auth = useObservable(client);
  const [sent, setSent] = useSentCode();
  const isSpent = sent !== undefined && auth.phase === 'signedIn' && !auth.session.alone;
  useEffect(() => void (isSpent && setSent(undefined)), [isSpent, setSent]);
  useEffect(
    () =>
      onLink(url => {
        const invitation = invitationIn(url);
        if (invitation) {
          // Nothing is written until the stored choices have been read.
          client
            .open()
            .then(() => client.preferences.set(INVITATION, invitation))
            .catch(reportError);
        }
      }),
    [client],
  );
}
