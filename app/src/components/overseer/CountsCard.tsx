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

/** Too long for one of four tiles on a small phone. */
const LONG_WORD = /\S{9}|[а-я]{7}/i;
const WIDE_TILE = 110;

/** Counts side by side, each under its label. Each opens its list. */
export function CountsCard({counts, tileWidth, ...card}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasLongWord = counts.some(({label}) => LONG_WORD.test(label));
  const flexBasis = Math.max(tileWidth, hasLongWord ? WIDE_TILE : 0) * useTextScale();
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
