import type {Member} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useAccount} from '../../context/SessionContext';
import {t} from '../../i18n';
import {GAP, themedStyles} from '../../theme';
import {isAdmin, memberName, namesakesOf, otherMembers} from '../../utils/people';
import {Notice} from '../display/Notice';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {Row} from '../layout/Row';
import {TransferSeveralButton} from '../transfer/TransferSeveralButton';
import {MemberActionButton} from './MemberActionButton';

/** For the admin, a member's row opens to show what can be done. */
export function MemberList(): ReactElement {
  const styles = useStyles();
  const account = useAccount();
  const {me, group} = account;
  const others = otherMembers(account);
  const [openId, setOpenId] = useState<string>();
  const roleOf = ({id, role}: Pick<Member, 'id' | 'role'>): string =>
    t(`group.role.${id === group?.createdBy ? 'admin' : role}`);
  const admin = isAdmin(account);
  const self = account.members.find(({id}) => id === me.id);
  const myName = self && namesakesOf(account, self).length > 1 ? memberName(account, self) : undefined;
  return (
    <Card icon="people" title={t('group.members', {count: others.length + 1})}>
      <Row testID="member" label={t('group.you', {name: myName ?? me.displayName})} value={roleOf(me)} />
      {myName && <Notice text={t('group.namesake.yours', {name: myName})} />}
      {others.map(member => (
        <View key={member.id} style={styles.member}>
          <Row
            testID="member"
            label={memberName(account, member)}
            value={roleOf(member)}
            onPress={admin ? () => setOpenId(openId === member.id ? undefined : member.id) : undefined}
          />
          {admin && openId === member.id && (
            <Cluster style={styles.actions}>
              <MemberActionButton member={member} action={member.role === 'overseer' ? 'demote' : 'promote'} />
              <TransferSeveralButton grow ownerId={member.id} />
              <MemberActionButton member={member} action="remove" />
            </Cluster>
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  member: {borderRadius: 8, backgroundColor: colors.row},
  actions: {padding: GAP, paddingTop: 0},
}));
