import {createContext, useContext, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {Button} from '../components/Button';
import {Dialog} from '../components/Dialog';
import {Text} from '../components/Text';
import {t} from '../i18n';
import {explain} from '../services/explain';

interface Question {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead. */
  action?: string;
  cancel?: string;
  destructive?: boolean;
}

interface Dialogs {
  confirm: (question: Question & {action: string}) => Promise<boolean>;
  tell: (news: Pick<Question, 'title' | 'message'>) => void;
  /** Tells the user why something that they asked for did not happen. */
  showFailure: (error: unknown) => void;
  /** Takes away an open question, which is then never answered. */
  withdraw: () => void;
}

const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogContext);
  if (!dialogs) {
    throw new Error('useDialogs needs a DialogProvider');
  }
  return dialogs;
}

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
