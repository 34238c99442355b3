import type {ReturnVisit} from '@rvt/rules';
import {useDialogs} from '../context/DialogContext';
import {useUndo} from '../context/UndoContext';
import {t} from '../i18n';
import {useWrite} from './useWrite';

type Actions = Record<'archive' | 'restore' | 'offerToArchive' | 'offerToRestore', (rv: ReturnVisit) => Promise<void>>;

export function useArchive(): Actions {
  const {confirm} = useDialogs();
  const {offer} = useUndo();
  const write = useWrite();
  const setArchived = ({id}: ReturnVisit, archived: boolean): Promise<boolean> =>
    write({op: 'update', entity: 'returnVisit', id, fields: {archived}});

  async function restore(rv: ReturnVisit): Promise<void> {
    await setArchived(rv, false);
  }

  async function archive(rv: ReturnVisit): Promise<void> {
    if (await setArchived(rv, true)) {
      offer({message: t('door.undo.archived', {name: rv.alias}), undo: () => void restore(rv)});
    }
  }

  async function offerToArchive(rv: ReturnVisit): Promise<void> {
    const agreed = await confirm({
      title: t('rv.log.archiveTitle', {alias: rv.alias}),
      message: t('rv.log.archiveMessage'),
      action: t('rv.detail.archive'),
      cancel: t('rv.log.keep'),
    });
    if (agreed) {
      await archive(rv);
    }
  }

  /** For when a next visit has been set, which an archived record would hide. */
  async function offerToRestore(rv: ReturnVisit): Promise<void> {
    const question = {
      title: t('door.restore.title', {name: rv.alias}),
      message: t('door.restore.message'),
      action: t('rv.detail.restore'),
      cancel: t('door.restore.keep'),
    };
    if (rv.status === 'archived' && (await confirm(question))) {
      await restore(rv);
    }
  }

  return {archive, restore, offerToArchive, offerToRestore};
}
