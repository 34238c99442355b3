import type {Member, MemberAction} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {OnlineButton} from '../controls/OnlineButton';

const KINDS = {
  approve: 'primary',
  turnAway: 'outline',
  promote: 'outline',
  demote: 'outline',
  remove: 'danger',
} as const;

/** Each of an admin's actions changes who sees what, so each says how before it goes ahead. */
export function MemberActionButton({member, action}: {member: Member; action: MemberAction}): ReactElement {
  const {online} = useSession();
  const {confirm} = useDialogs();
  const word = action === 'remove' && member.membership === 'pending' ? 'turnAway' : action;
  const title = t(`group.act.${word}.button`);
  const act = async (): Promise<void> => {
    const agreed = await confirm({
      title: t(`group.act.${word}.title`, {name: member.displayName}),
      message: t(`group.act.${word}.message`),
      action: title,
      destructive: action === 'remove',
    });
    if (agreed) {
      await online.actOnMember(member.id, action);
    }
  };
  return <OnlineButton grow kind={KINDS[word]} title={title} onPress={act} />;
}
