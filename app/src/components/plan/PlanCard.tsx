import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, themedStyles} from '../../theme';
import {formatNumber} from '../../utils/words';
import {ShowMore} from '../controls/ShowMore';
import {Text} from '../display/Text';

interface Props<Item> {
  title: string;
  items: readonly Item[];
  /** Beside the title, where a row stands for several. */
  count?: number;
  /** Draws one row, with its key. */
  children: (item: Item) => ReactElement;
  testID: string;
}

/** One section of the Plan. With no rows it draws nothing. */
export function PlanCard<Item>({
  title,
  items,
  count = items.length,
  children,
  testID,
}: Props<Item>): ReactElement | null {
  const styles = useStyles();
  return items.length === 0 ? null : (
    <View testID={testID} style={styles.card}>
      <View style={styles.title}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text tone="secondary" style={styles.count}>
          {formatNumber(count)}
        </Text>
      </View>
      <ShowMore items={items}>{children}</ShowMore>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {gap: 8, padding: 12, borderRadius: RADIUS, backgroundColor: colors.card},
  title: {flexDirection: 'row', alignItems: 'baseline', gap: 8},
  count: {flexShrink: 0},
}));
