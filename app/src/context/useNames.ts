import {t} from '../i18n';
import {useAccount} from './SessionContext';

/** Names someone as this user knows them. Whoever has left the group, or deleted their account, has no name. */
export function useNameOf(): (userId: string | null) => string {
  const {me, members} = useAccount();
  return userId =>
    userId === me.id
      ? t('common.you')
      : (members.find(member => member.id === userId)?.displayName ?? t('common.formerMember'));
}
