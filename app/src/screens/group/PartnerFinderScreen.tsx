import {bestPartnersFirst} from '@rvt/rules';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {OnlineButton} from '../../components/controls/OnlineButton';
import {EmptyState} from '../../components/display/EmptyState';
import {Spinner} from '../../components/display/Spinner';
import {Text} from '../../components/display/Text';
import {NobodyToAsk} from '../../components/group/NobodyToAsk';
import {Card} from '../../components/layout/Card';
import {Screen} from '../../components/layout/Screen';
import {RvGone} from '../../components/rv/RvGone';
import {PartnerCard} from '../../components/transfer/PartnerCard';
import {useAccount, useRecord, useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {explain} from '../../services/explain';
import {otherMembers} from '../../utils/people';
import {compareNames} from '../../utils/words';

export function PartnerFinderScreen({route}: ScreenOf<'PartnerFinder'>): ReactElement {
  const {rvId} = route.params;
  const {online} = useSession();
  const record = useRecord(rvId);
  const memberIds = otherMembers(useAccount()).map(member => member.id);
  const partners = useQuery({
    queryKey: ['partners', rvId, memberIds],
    queryFn: () => online.findPartners(rvId),
    enabled: record !== undefined && memberIds.length > 0,
    // A ranking from before the RV's pin or times were edited would mislead.
    gcTime: 0,
  });
  const title = t('transfer.partner.title');
  if (!record) {
    return <RvGone />;
  }
  if (memberIds.length === 0) {
    return <NobodyToAsk title={title} />;
  }
  const {alias, lat, bestTimes} = record.rv;
  return (
    <Screen title={title}>
      {partners.data ? (
        <>
          <Card>
            <Text>{t('transfer.partner.intro', {alias})}</Text>
            <Text variant="small" tone="secondary">
              {t(lat === null ? 'transfer.partner.noPin' : 'transfer.partner.noHomePin')}
              {bestTimes.length === 0 && ` ${t('transfer.partner.noTimes')}`}
            </Text>
          </Card>
          {bestPartnersFirst(partners.data, compareNames).map(partner => (
            <PartnerCard key={partner.userId} partner={partner} record={record} />
          ))}
        </>
      ) : partners.isError ? (
        <EmptyState icon="cloud-off" title={t('transfer.partner.failed')} message={explain(partners.error)}>
          <OnlineButton title={t('common.tryAgain')} onPress={() => partners.refetch()} />
        </EmptyState>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
