import type {PartnerRequest} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {formatWhen} from '../../utils/dates';
import {OnlineButton} from '../controls/OnlineButton';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';

export function PartnerRequestStatus({request}: {request: PartnerRequest}): ReactElement {
  const {userId, online} = useSession();
  const today = useToday();
  const {id, state, proposedAt, message} = request;
  const received = request.toId === userId;
  const side = received ? 'received' : 'sent';
  const name = (received ? request.fromName : request.toName) ?? t('common.formerMember');
  return (
    <>
      <Text>{t(`inbox.partner.${side}.${state}`, {name})}</Text>
      {proposedAt !== null && (
        <Text variant="strong">{t('inbox.partner.when', {when: formatWhen(proposedAt, today)})}</Text>
      )}
      {message ? <Text tone="secondary">{t(`inbox.partner.message.${side}`, {message})}</Text> : null}
      {received && state === 'pending' && (
        <Cluster>
          {(['accept', 'decline'] as const).map(answer => (
            <OnlineButton
              key={answer}
              grow
              kind={answer === 'accept' ? 'primary' : 'outline'}
              title={t(`transfer.action.${answer}`)}
              onPress={() => online.answerPartnerRequest(id, answer)}
            />
          ))}
        </Cluster>
      )}
    </>
  );
}
