import type {Member, MemberAction} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {memberName} from '../../utils/people';
import {OnlineButton} from '../controls/OnlineButton';

const KINDS = {
  approve: 'primary',
  decline: 'outline',
  promote: 'outline',
  demote: 'outline',
  remove: 'danger',
} as const;

/** Each of an admin's actions changes who sees what, so each says how before it goes ahead. */
export function MemberActionButton({member, action}: {member: Member; action: MemberAction}): ReactElement {
  const {online, store, sync} = useSession();
  const {confirm} = useDialogs();
  const title = t(`group.act.${action}.button`);

  async function whatLeaves(): Promise<string[]> {
    await sync.now();
    const {account, records} = store.getState();
    // A paused group's admin sees nobody's RVs, and so has no count to give.
    if (account.group?.paused) {
      return [];
    }
    const owned = [...records.values()].filter(({rv}) => rv.ownerId === member.id);
    const count = owned.filter(({rv}) => rv.status !== 'archived').length;
    return [count > 0 ? t('group.act.remove.takes', {count}) : t('group.act.remove.takesNone')];
  }

  const act = async (): Promise<void> => {
    const agreed = await confirm({
      title: t(`group.act.${action}.title`, {name: memberName(store.getState().account, member)}),
      message: [...(action === 'remove' ? await whatLeaves() : []), t(`group.act.${action}.message`)].join('\n\n'),
      action: title,
      destructive: action === 'remove' || action === 'decline',
    });
    if (agreed) {
      await online.actOnMember(member.id, action);
    }
  };
  return <OnlineButton grow kind={KINDS[action]} title={title} onPress={act} />;
}
