import {useClient} from '../../context/ClientContext';
import {useDialogs} from '../../context/DialogContext';
import {t} from '../../i18n';
import type {Joining} from '../../types/services';
import {formatList} from '../../utils/words';

/** The question before the records on a phone with no account go to a server. */
export function useAskToJoin(invited: boolean): (joining: Joining) => Promise<boolean> {
  const client = useClient();
  const {confirm} = useDialogs();
  return ({email, overseers, pending}) => {
    const auth = client.getState();
    const count = auth.phase === 'signedIn' ? auth.session.store.getState().records.size : 0;
    return confirm({
      title: t('wayIn.joining.title', {count}),
      message:
        overseers.length > 0
          ? t('wayIn.joining.seen', {email, count: overseers.length, names: formatList(overseers)})
          : t(`wayIn.joining.${pending ? 'pending' : invited ? 'invited' : 'private'}`, {email}),
      action: t('wayIn.joining.yes'),
      cancel: t('wayIn.joining.no'),
    });
  };
}
