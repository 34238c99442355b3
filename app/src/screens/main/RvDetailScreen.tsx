import {holderAt} from '@rvt/rules';
import type {ReactElement} from 'react';
import {IconButton} from '../../components/controls/IconButton';
import {CrossedCard} from '../../components/crossing/CrossedCard';
import {StaleDeletes} from '../../components/crossing/StaleDeletes';
import {Notice} from '../../components/display/Notice';
import {Text} from '../../components/display/Text';
import {InterestCard} from '../../components/interest/InterestCard';
import {Screen} from '../../components/layout/Screen';
import {DoorButtons} from '../../components/rv/DoorButtons';
import {LastAndNext} from '../../components/rv/LastAndNext';
import {OwnerMenu} from '../../components/rv/OwnerMenu';
import {RvActions} from '../../components/rv/RvActions';
import {RvFacts, RvLongFacts} from '../../components/rv/RvFacts';
import {RvGone} from '../../components/rv/RvGone';
import {RvNotes} from '../../components/rv/RvNotes';
import {Viewers} from '../../components/rv/Viewers';
import {PendingMark} from '../../components/sync/PendingMark';
import {InvitationCards} from '../../components/transfer/InvitationCards';
import {TransferCard} from '../../components/transfer/TransferCard';
import {VisitHistory} from '../../components/visit/VisitHistory';
import {useAccount, useSession} from '../../context/SessionContext';
import {useFitsHeader} from '../../hooks/useFitsHeader';
import {useLastSeenRecord} from '../../hooks/useLastSeenRecord';
import {useStanding} from '../../hooks/useStanding';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {newsOn} from '../../services/inbox/news';
import type {Account, RvRecord} from '../../types';
import {crossingsIn} from '../../utils/crossings';
import {nameOf} from '../../utils/people';

/** Only the server's news shows it: another phone may have cancelled the transfer and deleted the record. */
function handedTo({transfers}: RvRecord, account: Account): string | undefined {
  const last = transfers.find(({id}) => newsOn(account, 'handed_over', id));
  return last && nameOf(account, last.toId, last.toName);
}

export function RvDetailScreen({navigation, route}: ScreenOf<'RvDetail'>): ReactElement {
  const account = useAccount();
  const {alone} = useSession();
  const {record, gone} = useLastSeenRecord(route.params.rvId);
  const standing = useStanding(record?.rv);
  const fitsHeader = useFitsHeader(record?.rv.alias ?? '');
  if (!record || gone || !standing) {
    return <RvGone handedTo={record && handedTo(record, account)} />;
  }
  const {rv} = record;
  const editable = standing !== 'overseer';
  const edit = (): void => navigation.navigate('RvForm', {rvId: rv.id});
  return (
    <Screen
      title={fitsHeader ? rv.alias : t('rv.title')}
      actions={
        <>
          {editable && <IconButton testID="edit" icon="edit" label={t('common.edit')} onPress={edit} />}
          {standing === 'owner' && <OwnerMenu record={record} />}
        </>
      }>
      {!fitsHeader && (
        <Text variant="title" role="heading" aria-level={2}>
          {rv.alias}
        </Text>
      )}
      {!editable && (
        <Notice text={t('rv.detail.readOnly', {name: nameOf(account, holderAt(rv, new Date().toISOString()))})} />
      )}
      <LastAndNext record={record} tends={editable} />
      {editable && <DoorButtons rvId={rv.id} />}
      <StaleDeletes rvId={rv.id} />
      <CrossedCard crossings={crossingsIn(record)} tends={editable} />
      <TransferCard record={record} />
      <RvFacts record={record} />
      <InterestCard record={record} />
      {/* Below the levels, so that a mark which comes and goes moves nothing under a finger. */}
      {record.pending && <PendingMark />}
      <InvitationCards record={record} />
      <RvLongFacts record={record} />
      <RvNotes record={record} />
      <VisitHistory record={record} editable={editable} />
      {!alone && <RvActions record={record} standing={standing} />}
      {!alone && <Viewers rv={rv} />}
    </Screen>
  );
}
