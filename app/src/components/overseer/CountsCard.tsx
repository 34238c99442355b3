import {useNavigation} from '@react-navigation/native';
import type {GroupFilter} from '@rvt/rules';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../theme';
import type {IconName} from '../display/Icon';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';

interface Props {
  title: string;
  icon: IconName;
  counts: {label: string; count: number; filter: GroupFilter}[];
  testID: string;
}

/** Counts as bars against the largest of them. Each opens its list. */
export function CountsCard({counts, ...card}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const largest = Math.max(1, ...counts.map(({count}) => count));
  return (
    <Card {...card}>
      {counts.map(({label, count, filter}) => (
        <Row
          key={Object.values(filter).join()}
          label={label}
          value={count.toLocaleString()}
          onPress={() => navigation.navigate('GroupRvs', filter)}>
          <View style={styles.track}>
            <View style={[styles.bar, {width: `${(100 * count) / largest}%`}]} />
          </View>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  track: {borderRadius: 3, backgroundColor: colors.border},
  bar: {height: 6, borderRadius: 3, backgroundColor: colors.accent},
}));
