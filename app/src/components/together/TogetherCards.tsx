import {useNavigation} from '@react-navigation/native';
import {dayOf, type PartnerRequest, type Transfer} from '@rvt/rules';
import groupBy from 'lodash/groupBy';
import type {ReactElement} from 'react';
import {useAccount, useRecord} from '../../context/SessionContext';
import {t} from '../../i18n';
import {formatTime} from '../../utils/dates';
import {nameOf} from '../../utils/people';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {Row} from '../layout/Row';
import {PlanCard} from '../plan/PlanCard';
import {TransferRow} from '../transfer/TransferRow';
import type {Together} from './useTogether';

const byPerson = (transfers: Transfer[], side: 'fromId' | 'toId'): Transfer[][] =>
  Object.values(groupBy(transfers, side));

/** The partner's row names nothing of the RV, even where they could read it as an overseer. */
function InvitationRow({request}: {request: PartnerRequest}): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const {rvId, fromId, toId, proposedAt, message} = request;
  const rv = useRecord(fromId === account.me.id ? rvId : undefined)?.rv;
  return (
    <Row
      testID="plan-invitation"
      icon="people"
      label={
        rv
          ? t('transfer.plan.comesAlong', {name: nameOf(account, toId, request.toName), alias: rv.alias})
          : t('transfer.plan.goWith', {name: nameOf(account, fromId, request.fromName)})
      }
      value={proposedAt && proposedAt !== dayOf(proposedAt) ? formatTime(proposedAt) : undefined}
      onPress={() => (rv ? navigation.navigate('RvDetail', {rvId}) : navigation.navigate('Tabs', {screen: 'Inbox'}))}>
      {message ? (
        <Text variant="small" tone="secondary">
          {message}
        </Text>
      ) : null}
    </Row>
  );
}

export function InvitationsCard({invitations}: Together): ReactElement {
  return (
    <PlanCard testID="plan-invitations" title={t('transfer.plan.together')} items={invitations}>
      {request => <InvitationRow key={request.id} request={request} />}
    </PlanCard>
  );
}

/** A recipient's row says who and how many, and nothing of the RVs. */
export function IntroductionsCards({toMake, awaited, handedOver}: Together): ReactElement {
  const account = useAccount();
  const recipient = ([first]: Transfer[]): string => nameOf(account, first!.toId, first!.toName);
  return (
    <>
      {byPerson(handedOver, 'toId').map(transfers => (
        <Notice
          key={transfers[0]!.toId}
          live
          tone="success"
          text={t('transfer.plan.handedOver', {count: transfers.length, name: recipient(transfers)})}
        />
      ))}
      {byPerson(toMake, 'toId').map(transfers => (
        <PlanCard
          key={transfers[0]!.toId}
          testID="plan-introductions"
          title={t('transfer.plan.introduce', {name: recipient(transfers)})}
          items={transfers}>
          {transfer => <TransferRow key={transfer.id} transfer={transfer} toIntroduce />}
        </PlanCard>
      ))}
      <PlanCard
        testID="plan-awaited"
        title={t('transfer.plan.introductions')}
        items={byPerson(awaited, 'fromId')}
        count={awaited.length}>
        {transfers => (
          <Row
            key={transfers[0]!.fromId}
            icon="swap-horiz"
            label={t('transfer.plan.beIntroduced', {
              count: transfers.length,
              name: nameOf(account, transfers[0]!.fromId, transfers[0]!.fromName),
            })}
          />
        )}
      </PlanCard>
    </>
  );
}
