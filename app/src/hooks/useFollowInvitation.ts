import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useServerUrl} from '../context/ClientContext';
import {useDialogs} from '../context/DialogContext';
import {useSession} from '../context/SessionContext';
import {t} from '../i18n';
import {hostOf, type Invitation} from '../services/invitation';
import {hasGroup} from '../utils/people';
import {stillWorks, useInvitation, useSentCode} from './wayIn';

/** Takes someone who already uses the app to where their invitation, or their emailed code, is needed. */
export function useFollowInvitation(): void {
  const navigation = useNavigation();
  const {alone, store} = useSession();
  const serverUrl = useServerUrl();
  const {tell} = useDialogs();
  const [invitation, setInvitation] = useInvitation();
  const [sent] = useSentCode();

  const follow = useEffectEvent((link: Invitation) => {
    setInvitation(alone ? {...link, offered: true} : undefined);
    if (alone) {
      navigation.navigate('SignIn');
    } else if (link.serverUrl === serverUrl && !hasGroup(store.getState().account)) {
      navigation.navigate('GroupForm', {mode: 'join', joinCode: link.joinCode});
    } else if (!link.offered) {
      const why = link.serverUrl === serverUrl ? 'inGroup' : 'otherServer';
      tell({title: t(`wayIn.${why}.title`), message: t(`wayIn.${why}.message`, {host: hostOf(link.serverUrl)})});
    }
  });
  useEffect(() => void (invitation && !(alone && invitation.offered) && follow(invitation)), [alone, invitation]);

  const resume = useEffectEvent(() => void (alone && stillWorks(sent) && navigation.navigate('SignIn')));
  useEffect(() => resume(), []);
}
