import {LIVE_STEPS, partyTo, stepOf, type Transfer, type TransferAction, type TransferStep} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useAccount, useRecord, useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {isDueBack} from '../../services/inbox/items';
import {formatDay} from '../../utils/dates';
import {isOverseer, nameOf} from '../../utils/people';
import {isIntroduced} from '../../utils/transfers';
import {OnlineButton} from '../controls/OnlineButton';
import {ShowMore} from '../controls/ShowMore';
import {Badge} from '../display/Badge';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';
import {IntroductionButton, TransferRow} from './TransferRow';

/** More would push the answer, and the next card, off the screen. */
const ROWS_AT_FIRST = 3;

interface Props {
  /** One transfer, or those of one proposal that stand at the same step. */
  transfers: readonly Transfer[];
  /** The look of the button that moves the transfer on. */
  forward: 'primary' | 'outline';
}

/** A transfer as this user stands to it: its terms, whose move it is, what comes next, and their actions. */
export function TransferStatus({transfers, forward}: Props): ReactElement {
  const {online} = useSession();
  const {confirm} = useDialogs();
  const account = useAccount();
  const today = useToday();
  const transfer = transfers[0]!;
  const record = useRecord(transfer.rvId);

  const count = transfers.length;
  const step = stepOf(transfer, today);
  const party = partyTo(transfer, account.me.id);
  const live = LIVE_STEPS[step];
  const words = {
    count,
    from: nameOf(account, transfer.fromId, transfer.fromName),
    to: nameOf(account, transfer.toId, transfer.toName),
    by: nameOf(account, transfer.suggestedBy),
  };
  const toIntroduce = step === 'accepted' && party === 'sender';
  if (toIntroduce && count === 1 && isIntroduced(transfer, record)) {
    return <Notice tone="success" text={t('transfer.introductionPending')} />;
  }

  const actionButton = (action: TransferAction): ReactElement => {
    const word = action === 'cancel' && party === 'suggester' ? 'withdraw' : action;
    const title = t(`transfer.action.${word}`, {count});
    const agreed = async (): Promise<boolean> =>
      (word !== 'cancel' && word !== 'return' && (word !== 'decline' || count === 1)) ||
      confirm({
        title: t(`transfer.confirm.${word}.title`, words),
        message: t(`transfer.confirm.${word}.message`, words),
        action: title,
        cancel: t('transfer.confirm.keep', {count}),
        destructive: true,
      });
    const act = (): Promise<unknown> =>
      count === 1
        ? online.actOnTransfer(transfer.id, action)
        : online.actOnTransfers(
            transfers.map(({id}) => id),
            action,
          );
    return (
      <OnlineButton
        key={action}
        grow
        kind={action === 'approve' || action === 'accept' ? forward : 'outline'}
        title={title}
        onPress={async () => (await agreed()) && act()}
      />
    );
  };
  const actions = live?.actions[party] ?? [];
  const endsSight = live && party === 'sender' && transfer.kind === 'permanent' && !isOverseer(account);
  const forParty = `transfer.step.${step}.${party}` as `transfer.step.${TransferStep}.onlooker`;

  return (
    <>
      <Cluster>
        <Text variant="strong">
          {transfer.endsAt
            ? t('transfer.temporary', {count, day: formatDay(transfer.endsAt, today)})
            : t('transfer.permanent', {count})}
        </Text>
        {live?.mover === party && <Badge tone="warning" text={t('transfer.yourMove')} />}
        {live?.mover && live.mover !== party && (
          <Badge
            tone="accent"
            text={t('transfer.waitingFor', {name: live.mover === 'sender' ? words.from : words.to})}
          />
        )}
        {isDueBack(transfer, today) && <Badge tone="warning" text={t('transfer.dueBack')} />}
      </Cluster>
      <Text>{t([forParty, `transfer.step.${step}.onlooker`], words)}</Text>
      {live && transfer.reason ? <Text tone="secondary">{t('transfer.reason', {reason: transfer.reason})}</Text> : null}
      {endsSight && <Text tone="secondary">{t('transfer.endsYourSight', {count})}</Text>}
      {count > 1 && live && record && (
        <ShowMore items={transfers} atFirst={ROWS_AT_FIRST}>
          {one => <TransferRow key={one.id} transfer={one} toIntroduce={toIntroduce} />}
        </ShowMore>
      )}
      {actions.length > 0 && (
        <Cluster>
          {toIntroduce && count === 1 && <IntroductionButton grow kind={forward} transfer={transfer} />}
          {actions.map(actionButton)}
        </Cluster>
      )}
    </>
  );
}
