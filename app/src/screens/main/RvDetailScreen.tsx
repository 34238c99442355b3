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
import {TransferCard} from '../../components/transfer/TransferCard';
import {VisitHistory} from '../../components/visit/VisitHistory';
import {useAccount} from '../../context/SessionContext';
import {useFitsHeader} from '../../hooks/useFitsHeader';
import {useLastSeenRecord} from '../../hooks/useLastSeenRecord';
import {useStanding} from '../../hooks/useStanding';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import type {RvRecord} from '../../types';
import {crossingsIn} from '../../utils/crossings';
import {nameOf} from '../../utils/people';

/** Whom the user introduced, where that is why the RV has left their phone. */
const handedTo = ({transfers, visits}: RvRecord): string | null | undefined =>
  transfers.find(
    ({state, kind, toId, createdAt: proposedAt}) =>
      state === 'accepted' &&
      kind === 'permanent' &&
      visits.some(
        ({isIntroduction, partnerId, createdAt}) => isIntroduction && partnerId === toId && createdAt >= proposedAt,
      ),
  )?.toName;

export function RvDetailScreen({navigation, route}: ScreenOf<'RvDetail'>): ReactElement {
  const account = useAccount();
  const {record, gone} = useLastSeenRecord(route.params.rvId);
  const standing = useStanding(record?.rv);
  const fitsHeader = useFitsHeader(record?.rv.alias ?? '');
  if (!record || gone || !standing) {
    return <RvGone handedTo={record && handedTo(record)} />;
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
      <RvLongFacts record={record} />
      <RvNotes record={record} />
      <VisitHistory record={record} editable={editable} />
      <RvActions record={record} standing={standing} />
      <Viewers rv={rv} />
    </Screen>
  );
}
