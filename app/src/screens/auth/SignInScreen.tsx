import {useState, type ReactElement} from 'react';
import {AddressStep} from '../../components/signIn/AddressStep';
import {CodeStep} from '../../components/signIn/CodeStep';
import {stillWorks, useInvitation, useSentCode, type Address} from '../../hooks/wayIn';
import type {ScreenOf} from '../../navigation/types';

export function SignInScreen({navigation}: ScreenOf<'SignIn'>): ReactElement {
  const [invitation] = useInvitation();
  const [stored, store] = useSentCode();
  const [{address, sent}, setStep] = useState<{address?: Address; sent: boolean}>({
    address: stored,
    sent: stillWorks(stored),
  });
  const onSent = (to: Address): void => {
    store({...to, sentAt: Date.now()});
    setStep({address: to, sent: true});
  };
  const onBack = (): void => {
    store(undefined);
    setStep({address, sent: false});
  };
  const onDeclined = (): void => {
    store(undefined);
    navigation.goBack();
  };
  // Many will come back from their email through the same link.
  const isSuperseded =
    invitation && (invitation.joinCode !== address?.joinCode || invitation.serverUrl !== address.serverUrl);
  return address && sent && !isSuperseded ? (
    <CodeStep address={address} onResent={onSent} onBack={onBack} onDeclined={onDeclined} />
  ) : (
    <AddressStep last={address} onSent={onSent} />
  );
}
