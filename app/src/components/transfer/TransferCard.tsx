import {LIVE_STEPS, stepOf} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {isInView} from '../../services/inbox/requests';
import type {RvRecord} from '../../types';
import {Card} from '../layout/Card';
import {TransferStatus} from './TransferStatus';

/** An RV's transfers that are under way, or else the last one while it is still news. */
export function TransferCard({record}: {record: RvRecord}): ReactElement {
  const today = useToday();
  const inView = record.transfers.filter(transfer => isInView(transfer, today));
  const live = inView.filter(transfer => LIVE_STEPS[stepOf(transfer, today)]);
  return (
    <>
      {(live.length > 0 ? live : inView.slice(0, 1)).map(transfer => (
        <Card key={transfer.id} testID="transfer" icon="swap-horiz" title={t('transfer.title')}>
          <TransferStatus transfers={[transfer]} on="record" />
        </Card>
      ))}
    </>
  );
}
