import type {ReactElement} from 'react';
import {Text} from '../../components/display/Text';
import {Screen} from '../../components/layout/Screen';
import {AreasCard} from '../../components/overseer/AreasCard';
import {useDashboard} from '../../components/overseer/useDashboard';
import {useDeferredSnapshot} from '../../hooks/useDeferredSnapshot';
import {t} from '../../i18n';

export function UncoveredAreasScreen(): ReactElement {
  const {uncoveredAreas} = useDashboard(useDeferredSnapshot());
  return (
    <Screen title={t('overseer.pick.uncovered')}>
      <Text tone="secondary">{t('overseer.meaning.uncovered')}</Text>
      <AreasCard areas={uncoveredAreas} atFirst={30} />
    </Screen>
  );
}
