import {useClient} from '../context/ClientContext';
import {useDialogs} from '../context/DialogContext';
import {useSession} from '../context/SessionContext';
import {t} from '../i18n';
import {changesMade} from '../utils/describeChange';

/** Asks first. With `onlyAtLoss` it asks only if something has yet to reach the server. */
export function useSignOut({onlyAtLoss = false} = {}): () => Promise<void> {
  const client = useClient();
  const {store} = useSession();
  const {confirm, showFailure} = useDialogs();
  return async () => {
    const snapshot = store.getState();
    const count = changesMade(snapshot).length + snapshot.notSaved.length + Number(snapshot.restore.unsettled);
    const sure =
      (onlyAtLoss && count === 0) ||
      (await confirm({
        title: t('account.signOut.title'),
        message: count > 0 ? t('account.signOut.unsynced', {count}) : t('account.signOut.message'),
        action: t(count > 0 ? 'account.signOut.anyway' : 'account.signOut.action'),
        destructive: count > 0,
      }));
    if (sure) {
      await client.signOut().catch(showFailure);
    }
  };
}
