import {useNavigation} from '@react-navigation/native';
import type {Dashboard} from '@rvt/rules';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {formatList} from '../../utils/words';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';

const NAMED = 3;

export function ConcernsCard({dashboard: {cold, stalled, uncoveredAreas}}: {dashboard: Dashboard}): ReactElement {
  const {navigate} = useNavigation();
  const concerns = (
    [
      ['cold', cold.map(rv => rv.alias), () => navigate('GroupRvs', {pick: 'cold'})],
      ['stalled', stalled.map(rv => rv.alias), () => navigate('GroupRvs', {pick: 'stalled'})],
      ['uncovered', uncoveredAreas.map(area => area.name), () => navigate('UncoveredAreas')],
    ] as const
  ).filter(([, names]) => names.length > 0);
  return (
    <Card testID="concerns" icon="flag" title={t('overseer.concerns.title')}>
      {concerns.length === 0 && <Text tone="secondary">{t('overseer.concerns.none')}</Text>}
      {concerns.map(([concern, names, open]) => (
        <Row key={concern} testID={concern} label={t(`overseer.pick.${concern}`)} figure={names.length} onPress={open}>
          <Text variant="small" tone="secondary">
            {formatList(names.length > NAMED ? [...names.slice(0, NAMED), '…'] : names)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
