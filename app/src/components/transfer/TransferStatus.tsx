import {useNavigation} from '@react-navigation/native';
import {
  LIVE_STEPS,
  partyTo,
  stepOf,
  type Transfer,
  type TransferAction,
  type TransferParty,
  type TransferStep,
} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useAccount, useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {isDueBack} from '../../services/inbox/items';
import type {RvRecord} from '../../types';
import {formatDay} from '../../utils/dates';
import {isOverseer, nameOf} from '../../utils/people';
import {Button} from '../controls/Button';
import {OnlineButton} from '../controls/OnlineButton';
import {Badge} from '../display/Badge';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';

interface Props {
  transfer: Transfer;
  /** Absent for a recipient who cannot see the RV. */
  record?: RvRecord;
  /** The look of the button that moves the transfer on. */
  forward: 'primary' | 'outline';
}

type Names = Record<'from' | 'to' | 'by', string>;

const sentence = (step: TransferStep, party: TransferParty, names: Names): string =>
  t([`transfer.step.${step}.${party}` as `transfer.step.${TransferStep}.other`, `transfer.step.${step}.other`], names);

/** One transfer as this user stands to it: its terms, whose move it is, what comes next, and their actions. */
export function TransferStatus({transfer, record, forward}: Props): ReactElement {
  const navigation = useNavigation();
  const {online} = useSession();
  const {confirm} = useDialogs();
  const account = useAccount();
  const today = useToday();

  const step = stepOf(transfer, today);
  const party = partyTo(transfer, account.me.id);
  const live = LIVE_STEPS[step];
  const names = {
    from: transfer.fromName ?? t('common.formerMember'),
    to: transfer.toName ?? t('common.formerMember'),
    by: nameOf(account, transfer.suggestedBy),
  };
  const toIntroduce = step === 'accepted' && party === 'sender';
  const introduced = (visit: RvRecord['visits'][number]): boolean =>
    visit.pending && visit.isIntroduction && visit.outcome === 'met' && visit.partnerId === transfer.toId;
  if (toIntroduce && record?.visits.some(introduced)) {
    return <Notice tone="success" text={t('transfer.introductionPending')} />;
  }

  const actionButton = (action: TransferAction): ReactElement => {
    const word = action === 'cancel' && party === 'suggester' ? 'withdraw' : action;
    const title = t(`transfer.action.${word}`);
    const agreed = async (): Promise<boolean> =>
      (word !== 'cancel' && word !== 'return') ||
      confirm({
        title: t(`transfer.confirm.${word}.title`),
        message: t(`transfer.confirm.${word}.message`, names),
        action: title,
        cancel: t('transfer.confirm.keep'),
        destructive: true,
      });
    return (
      <OnlineButton
        key={action}
        grow
        kind={action === 'approve' || action === 'accept' ? forward : 'outline'}
        title={title}
        onPress={async () => (await agreed()) && online.actOnTransfer(transfer.id, action)}
      />
    );
  };
  const actions = live?.actions[party] ?? [];
  const endsSight = live && party === 'sender' && transfer.kind === 'permanent' && !isOverseer(account);

  return (
    <>
      <Cluster>
        <Text variant="strong">
          {transfer.endsAt
            ? t('transfer.temporary', {day: formatDay(transfer.endsAt, today)})
            : t('transfer.permanent')}
        </Text>
        {live?.mover === party && <Badge tone="warning" text={t('transfer.yourMove')} />}
        {live?.mover && live.mover !== party && (
          <Badge
            tone="accent"
            text={t('transfer.waitingFor', {name: live.mover === 'sender' ? names.from : names.to})}
          />
        )}
        {isDueBack(transfer, today) && <Badge tone="warning" text={t('transfer.dueBack')} />}
      </Cluster>
      <Text>{sentence(step, party, names)}</Text>
      {live && transfer.reason ? <Text tone="secondary">{t('transfer.reason', {reason: transfer.reason})}</Text> : null}
      {endsSight && <Text tone="secondary">{t('transfer.endsYourSight')}</Text>}
      {actions.length > 0 && (
        <Cluster>
          {toIntroduce && (
            <Button
              grow
              kind={forward}
              title={t('transfer.logIntroduction')}
              onPress={() => navigation.navigate('LogVisit', {rvId: transfer.rvId, transferId: transfer.id})}
            />
          )}
          {actions.map(actionButton)}
        </Cluster>
      )}
    </>
  );
}
