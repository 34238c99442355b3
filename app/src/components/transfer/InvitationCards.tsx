import type {ReactElement} from 'react';
import {useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {standingInvitations} from '../../utils/transfers';
import {Card} from '../layout/Card';
import {InvitationStatus} from './InvitationStatus';

export function InvitationCards({record}: {record: RvRecord}): ReactElement {
  const {userId} = useSession();
  const today = useToday();
  return (
    <>
      {standingInvitations(record, userId, today).map(request => (
        <Card key={request.id} testID="invitation" icon="people" title={t('transfer.invitation.title')}>
          <InvitationStatus request={request} />
        </Card>
      ))}
    </>
  );
}
