import {useNavigation} from '@react-navigation/native';
import {invitationStep, type PartnerRequest} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useAccount, useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useUndo} from '../../context/UndoContext';
import {t} from '../../i18n';
import {formatWhen} from '../../utils/dates';
import {hasLeft, nameOf} from '../../utils/people';
import {OnlineButton} from '../controls/OnlineButton';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';

/** An invitation as its sender or its recipient stands to it, with their actions. */
export function InvitationStatus({request}: {request: PartnerRequest}): ReactElement {
  const navigation = useNavigation();
  const {userId, online} = useSession();
  const {confirm} = useDialogs();
  const {report} = useUndo();
  const account = useAccount();
  const today = useToday();
  const {id, rvId, toId, proposedAt, movedFrom, message} = request;
  const step = invitationStep(request, today);
  const received = toId === userId;
  const side = received ? 'received' : 'sent';
  const name = received ? nameOf(account, request.fromId, request.fromName) : nameOf(account, toId, request.toName);
  const stands = step === 'pending' || step === 'accepted';

  const reply = async (answer: 'accept' | 'decline' | 'back-out'): Promise<void> => {
    await online.answerPartnerRequest(id, answer);
    report(t('transfer.sent.answer', {name}));
  };

  const withdraw = async (): Promise<unknown> =>
    (await confirm({
      title: t('transfer.invitation.withdrawTitle'),
      message: t('transfer.invitation.withdrawMessage', {name}),
      action: t('transfer.invitation.withdraw'),
      cancel: t('transfer.confirm.keep', {count: 1}),
      destructive: true,
    })) && online.answerPartnerRequest(id, 'cancel');

  const backOut = async (): Promise<unknown> =>
    (await confirm({
      title: t('transfer.invitation.backOutTitle', {name}),
      action: t('transfer.invitation.backOut'),
      destructive: true,
    })) && reply('back-out');

  return (
    <>
      <Text>{t(`transfer.invitation.${side}.${step}`, {name})}</Text>
      {step === 'ended' && !received && hasLeft(account, toId) && (
        <Text tone="secondary">{t('transfer.left', {name})}</Text>
      )}
      {proposedAt !== null && (
        <Text variant="strong">
          {t(step === 'pending' && movedFrom ? 'transfer.invitation.whenMoved' : 'transfer.invitation.when', {
            when: formatWhen(proposedAt, today),
            before: formatWhen(movedFrom ?? proposedAt, today),
          })}
        </Text>
      )}
      {stands && message ? <Text tone="secondary">{t(`transfer.invitation.message.${side}`, {message})}</Text> : null}
      {received && step === 'pending' && (
        <Cluster>
          {(['accept', 'decline'] as const).map(answer => (
            <OnlineButton
              key={answer}
              grow
              kind={answer === 'accept' ? 'primary' : 'outline'}
              title={t(`transfer.action.${answer}`, {count: 1})}
              onPress={() => reply(answer)}
            />
          ))}
        </Cluster>
      )}
      {received && step === 'accepted' && (
        <OnlineButton kind="outline" title={t('transfer.invitation.backOut')} onPress={backOut} />
      )}
      {!received && stands && toId !== null && (
        <Cluster>
          <OnlineButton
            grow
            kind="outline"
            title={t('transfer.invitation.move')}
            onPress={() => navigation.navigate('PartnerInvite', {rvId, toId, requestId: id})}
          />
          <OnlineButton grow kind="outline" title={t('transfer.invitation.withdraw')} onPress={withdraw} />
        </Cluster>
      )}
    </>
  );
}
