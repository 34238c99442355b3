import type {ReactElement} from 'react';
import {IconButton} from '../../components/controls/IconButton';
import {Notice} from '../../components/display/Notice';
import {Text} from '../../components/display/Text';
import {InterestCard} from '../../components/interest/InterestCard';
import {Screen} from '../../components/layout/Screen';
import {OwnerActions} from '../../components/rv/OwnerActions';
import {RvActions} from '../../components/rv/RvActions';
import {RvFacts} from '../../components/rv/RvFacts';
import {RvGone} from '../../components/rv/RvGone';
import {RvNotes} from '../../components/rv/RvNotes';
import {Viewers} from '../../components/rv/Viewers';
import {VisitHistory} from '../../components/rv/VisitHistory';
import {TransferCard} from '../../components/transfer/TransferCard';
import {useAccount} from '../../context/SessionContext';
import {useLastSeenRecord} from '../../hooks/useLastSeenRecord';
import {useStanding} from '../../hooks/useStanding';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {useTextScale} from '../../theme';
import type {RvRecord} from '../../types';
import {nameOf} from '../../utils/people';

/** About two lines of the header. A longer name would leave little room under it, so it scrolls with the page. */
const HEADER_LETTERS = 36;

/** Whom the user introduced, where that is why the RV has left their phone. */
const handedTo = ({transfers, visits}: RvRecord): string | null | undefined =>
  transfers.find(
    ({state, kind, toId}) =>
      state === 'accepted' && kind === 'permanent' && visits[0]?.isIntroduction && visits[0].partnerId === toId,
  )?.toName;

export function RvDetailScreen({navigation, route}: ScreenOf<'RvDetail'>): ReactElement {
  const account = useAccount();
  const scale = useTextScale();
  const {record, gone} = useLastSeenRecord(route.params.rvId);
  const standing = useStanding(record?.rv);
  if (!record || gone || !standing) {
    return <RvGone handedTo={record && handedTo(record)} />;
  }
  const {rv} = record;
  const editable = standing !== 'overseer';
  const fitsHeader = rv.alias.length * scale ** 2 <= HEADER_LETTERS;
  const edit = (): void => navigation.navigate('RvForm', {rvId: rv.id});
  return (
    <Screen
      title={fitsHeader ? rv.alias : t('rv.title')}
      actions={editable && <IconButton testID="edit" icon="edit" label={t('common.edit')} onPress={edit} />}>
      {!fitsHeader && (
        <Text variant="title" role="heading" aria-level={2}>
          {rv.alias}
        </Text>
      )}
      {!editable && <Notice text={t('rv.detail.readOnly', {name: nameOf(account, rv.holderId)})} />}
      <InterestCard record={record} />
      <RvActions record={record} standing={standing} />
      <TransferCard record={record} />
      <RvFacts record={record} />
      <RvNotes record={record} />
      <Viewers rv={rv} />
      <VisitHistory record={record} editable={editable} />
      {standing === 'owner' && <OwnerActions record={record} />}
    </Screen>
  );
}
