import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {DialogContext, type Dialogs, type Question} from '../../context/DialogContext';
import {t} from '../../i18n';
import {explain} from '../../services/explain';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {Dialog} from './Dialog';

export function DialogProvider({children}: {children: ReactNode}): ReactElement {
  const [open, setOpen] = useState<Question & {resolve?: (yes: boolean) => void}>();
  const dialogs = useMemo<Dialogs>(
    () => ({
      confirm: question => new Promise(resolve => setOpen({...question, resolve})),
      tell: news => setOpen({...news, cancel: t('common.ok')}),
      showFailure: error => setOpen({title: t('common.didNotWork'), message: explain(error), cancel: t('common.ok')}),
      withdraw: () => setOpen(undefined),
    }),
    [],
  );
  const answer = (yes: boolean): void => {
    setOpen(undefined);
    open?.resolve?.(yes);
  };
  return (
    <DialogContext value={dialogs}>
      {children}
      {open && (
        <Dialog title={open.title} onClose={() => answer(false)}>
          {open.message && <Text>{open.message}</Text>}
          {open.action && (
            <Button
              testID="confirm"
              kind={open.destructive ? 'danger' : 'primary'}
              title={open.action}
              onPress={() => answer(true)}
            />
          )}
          <Button kind="outline" title={open.cancel ?? t('common.cancel')} onPress={() => answer(false)} />
        </Dialog>
      )}
    </DialogContext>
  );
}
