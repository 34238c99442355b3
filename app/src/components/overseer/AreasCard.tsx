import {useNavigation} from '@react-navigation/native';
import type {AreaFigures} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {formatDay} from '../../utils/dates';
import {Button} from '../controls/Button';
import {ShowMore} from '../controls/ShowMore';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';

export function AreasCard({areas, atFirst}: {areas: AreaFigures[]; atFirst: number}): ReactElement {
  const {navigate} = useNavigation();
  const today = useToday();
  return (
    <Card testID="by-area" icon="map" title={t('overseer.areas.title')}>
      <ShowMore items={areas} atFirst={atFirst}>
        {({name, active, total, lastVisitAt}) => (
          <Row
            key={name}
            label={name}
            value={total > 0 ? t('overseer.area.active', {count: active, total}) : t('overseer.area.nobody')}
            onPress={total > 0 ? () => navigate('GroupRvs', {area: name}) : undefined}>
            {lastVisitAt !== null && (
              <Text variant="small" tone="secondary">
                {t('overseer.area.lastVisit', {day: formatDay(lastVisitAt, today)})}
              </Text>
            )}
          </Row>
        )}
      </ShowMore>
      <Button kind="outline" icon="edit" title={t('overseer.areas.edit')} onPress={() => navigate('Areas')} />
    </Card>
  );
}
