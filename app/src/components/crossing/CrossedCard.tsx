import type {ReactElement} from 'react';
import {t} from '../../i18n';
import type {Crossing} from '../../utils/crossings';
import {ShowMore} from '../controls/ShowMore';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {CrossingRow} from './CrossingRow';

interface Props {
  crossings: Crossing[];
  /** Whether the user owns or holds the RV. Anyone else settles only what they wrote themselves. */
  tends?: boolean;
}

export function CrossedCard({crossings, tends = false}: Props): ReactElement | null {
  return crossings.length > 0 ? (
    <Card testID="crossed" icon="call-split" title={t('crossing.title')}>
      <Text tone="secondary">{t('crossing.hint')}</Text>
      <ShowMore items={crossings}>
        {crossing => (
          <CrossingRow
            key={[crossing.row.id, crossing.kept.field, crossing.kept.text].join()}
            crossing={crossing}
            tends={tends}
          />
        )}
      </ShowMore>
    </Card>
  ) : null;
}
