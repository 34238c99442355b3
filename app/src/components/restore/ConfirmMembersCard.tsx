import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useAccount, useSession, useSnapshot} from '../../context/SessionContext';
import {t} from '../../i18n';
import {differencesFrom} from '../../services/restore/differences';
import {OnlineButton} from '../controls/OnlineButton';
import {Text} from '../display/Text';
import {MemberActionButton} from '../group/MemberActionButton';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {Row} from '../layout/Row';
import {GroupNews} from './GroupNews';

const REMEDIES = {wasOut: 'remove', wasPublisher: 'demote', wasOverseer: 'promote'} as const;

/** For the admin of a paused group. */
export function ConfirmMembersCard(): ReactElement {
  const {online} = useSession();
  const {confirm} = useDialogs();
  const {me, group, members} = useAccount();
  const knew = useSnapshot(({restore}) => restore.knew);
  const canCompare = knew && knew.id === group?.id && knew.createdBy === me.id;
  const differences = canCompare ? differencesFrom(knew, members, me.id) : [];
  const ask = async (): Promise<void> => {
    const givesSight = differences.some(({kind}) => kind === 'wasOut' || kind === 'wasPublisher');
    const agreed = await confirm({
      title: t('restore.confirm.askTitle'),
      message: t(givesSight ? 'restore.confirm.askDespite' : 'restore.confirm.askMessage'),
      action: t('restore.confirm.button'),
      destructive: givesSight,
    });
    if (agreed) {
      await online.confirmMembers();
    }
  };
  return (
    <Card testID="confirm-members" icon="restore" title={t('restore.confirm.title')}>
      <Text>{t('restore.confirm.message')}</Text>
      <GroupNews />
      <Text tone="secondary">
        {t(`restore.confirm.${!canCompare ? 'unknown' : differences.length > 0 ? 'differs' : 'same'}`)}
      </Text>
      {differences.map(({kind, member}) => (
        <Row key={member.id} testID="difference" label={member.displayName}>
          <Text tone="secondary">{t(`restore.confirm.${kind}`)}</Text>
          {kind !== 'wasIn' && (
            <Cluster>
              <MemberActionButton member={member} action={REMEDIES[kind]} />
            </Cluster>
          )}
        </Row>
      ))}
      <OnlineButton testID="confirm-group" title={t('restore.confirm.button')} onPress={ask} />
    </Card>
  );
}
