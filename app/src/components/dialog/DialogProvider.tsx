import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {DialogContext, type Dialogs, type Question} from '../../context/DialogContext';
import {t} from '../../i18n';
import {explain} from '../../services/explain';
import {Failure} from '../../services/failure';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {Dialog} from './Dialog';

/** It may be only the reply that was lost, so nobody can say that the request failed. */
const titleOf = (error: unknown): string =>
  t(error instanceof Failure && error.kind === 'unreachable' ? 'common.noAnswer' : 'common.didNotWork');

export function DialogProvider({children}: {children: ReactNode}): ReactElement {
  const [open, setOpen] = useState<Question & {resolve?: (yes: boolean) => void}>();
  const dialogs = useMemo<Dialogs>(
    () => ({
      confirm: question => new Promise(resolve => setOpen({...question, resolve})),
      tell: news => setOpen({...news, cancel: t('common.ok')}),
      showFailure: error => setOpen({title: titleOf(error), message: explain(error), cancel: t('common.ok')}),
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
        <Dialog
          title={open.title}
          onClose={() => answer(false)}
          footer={
            <>
              {open.action && (
                <Button
                  testID="confirm"
                  kind={open.destructive ? 'danger' : 'primary'}
                  title={open.action}
                  onPress={() => answer(true)}
                />
              )}
              <Button kind="outline" title={open.cancel ?? t('common.cancel')} onPress={() => answer(false)} />
            </>
          }>
          {open.message && <Text>{open.message}</Text>}
        </Dialog>
      )}
    </DialogContext>
  );
}
