import {invitationStep} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {Card} from '../layout/Card';
import {InvitationStatus} from './InvitationStatus';

/** The user's invitations to an RV that are still to come. */
export function InvitationCards({record}: {record: RvRecord}): ReactElement {
  const {userId} = useSession();
  const today = useToday();
  return (
    <>
      {record.partnerRequests
        .filter(
          request => request.fromId === userId && ['pending', 'accepted'].includes(invitationStep(request, today)),
        )
        .map(request => (
          <Card key={request.id} testID="invitation" icon="people" title={t('transfer.invitation.title')}>
            <InvitationStatus request={request} />
          </Card>
        ))}
    </>
  );
}
