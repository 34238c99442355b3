import {LIVE_STEPS, partyTo, stepOf, type Transfer, type TransferStep} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useAccount, useRecord} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {isDueBack} from '../../services/inbox/requests';
import {formatDay} from '../../utils/dates';
import {hasLeft, isOverseer, namesIn} from '../../utils/people';
import {isIntroduced} from '../../utils/transfers';
import {ShowMore} from '../controls/ShowMore';
import {Badge} from '../display/Badge';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';
import {IntroductionButton, TransferRow} from './TransferRow';
import {TransferStepButton} from './TransferStepButton';

/** More would push the answer, and the next card, off the screen. */
const ROWS_AT_FIRST = 3;

interface Props {
  /** One transfer, or those of one proposal that stand at the same step. */
  transfers: readonly Transfer[];
  on: 'inbox' | 'record';
}

/** A transfer as this user stands to it: its terms, whose move it is, what comes next, and their actions. */
export function TransferStatus({transfers, on}: Props): ReactElement {
  const account = useAccount();
  const today = useToday();
  const transfer = transfers[0]!;
  const record = useRecord(transfer.rvId);

  const count = transfers.length;
  const step = stepOf(transfer, today);
  const party = partyTo(transfer, account.me.id);
  const live = LIVE_STEPS[step];
  const words = {count, ...namesIn(account, transfer)};
  const toIntroduce = step === 'accepted' && party === 'sender';
  if (toIntroduce && count === 1 && isIntroduced(transfer, record)) {
    return <Notice tone="success" text={t('transfer.introductionPending')} />;
  }

  const forward = on === 'inbox' ? 'primary' : 'outline';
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
        {live?.mover === party && on === 'record' && <Badge tone="warning" text={t('transfer.yourMove')} />}
        {live?.mover && live.mover !== party && (
          <Badge
            tone="accent"
            text={t('transfer.waitingFor', {name: live.mover === 'sender' ? words.from : words.to})}
          />
        )}
        {isDueBack(transfer, today) && <Badge tone="warning" text={t('transfer.dueBack')} />}
      </Cluster>
      <Text>{t([forParty, `transfer.step.${step}.onlooker`], words)}</Text>
      {step === 'cancelled' && party === 'sender' && hasLeft(account, transfer.toId) && (
        <Text tone="secondary">{t('transfer.left', {name: words.to})}</Text>
      )}
      {live && transfer.reason ? <Text tone="secondary">{t('transfer.reason', {reason: transfer.reason})}</Text> : null}
      {endsSight && <Text tone="secondary">{t('transfer.endsYourSight', {count})}</Text>}
      {count > 1 && record && (
        <ShowMore items={transfers} atFirst={ROWS_AT_FIRST}>
          {one => <TransferRow key={one.id} transfer={one} toIntroduce={toIntroduce} />}
        </ShowMore>
      )}
      {actions.length > 0 && (
        <Cluster>
          {toIntroduce && count === 1 && <IntroductionButton grow kind={forward} transfer={transfer} />}
          {actions.map(action => (
            <TransferStepButton
              key={action}
              transfers={transfers}
              action={action}
              kind={action === 'approve' || action === 'accept' ? forward : 'outline'}
            />
          ))}
        </Cluster>
      )}
    </>
  );
}
