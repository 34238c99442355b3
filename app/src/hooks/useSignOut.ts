import {useClient} from '../context/ClientContext';
import {useDialogs} from '../context/DialogContext';
import {useSession} from '../context/SessionContext';
import {t} from '../i18n';
import {changesMade} from '../utils/describeChange';

/** Asks first. With `unlessEmpty`, a phone that holds nothing yet signs out at once. */
export function useSignOut({unlessEmpty = false} = {}): () => Promise<void> {
  const client = useClient();
  const {store} = useSession();
  const {confirm, showFailure} = useDialogs();
  return async () => {
    const snapshot = store.getState();
    const count = changesMade(snapshot).length + snapshot.notSaved.length + Number(snapshot.restore.unsettled);
    const sure =
      (unlessEmpty && count === 0 && snapshot.records.size === 0) ||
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
