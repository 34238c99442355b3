import {useNavigation} from '@react-navigation/native';
import type {GroupFilter} from '@rvt/rules';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {PRESSED, TARGET, themedStyles, useTextScale} from '../../theme';
import {formatNumber} from '../../utils/words';
import type {IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

interface Props {
  title: string;
  icon: IconName;
  counts: {label: string; count: number; filter: GroupFilter}[];
  /** How narrow a tile may be, at the usual text size. */
  tileWidth: number;
  testID: string;
}

/** Counts side by side, each under its label. Each opens its list. */
export function CountsCard({counts, tileWidth, ...card}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const flexBasis = tileWidth * useTextScale();
  return (
    <Card {...card}>
      <View style={styles.tiles}>
        {counts.map(({label, count, filter}) => (
          <Pressable
            key={Object.values(filter).join()}
            role="button"
            onPress={() => navigation.navigate('GroupRvs', filter)}
            style={({pressed}) => [styles.tile, {flexBasis}, pressed && PRESSED]}>
            <Text variant="small" style={styles.label}>
              {label}
            </Text>
            <Text variant="heading" tone="accent">
              {formatNumber(count)}
            </Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TARGET,
    padding: 6,
    borderRadius: 8,
    backgroundColor: colors.row,
  },
  label: {maxWidth: '100%', textAlign: 'center'},
}));
