import type {Month} from '@rvt/rules';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {t} from '../../i18n';
import {PRESSED, themedStyles, useHasLargeText} from '../../theme';
import {formatMonth} from '../../utils/dates';
import {formatNumber} from '../../utils/words';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

interface Props {
  bars: {month: Month; count: number}[];
  chosen: Month;
  onChoose: (month: Month) => void;
}

const TALLEST = 84;

/** Each bar chooses its month. */
export function StudiesChart({bars, chosen, onChoose}: Props): ReactElement {
  const styles = useStyles();
  const large = useHasLargeText();
  const most = Math.max(1, ...bars.map(({count}) => count));
  return (
    <Card testID="studies-chart" title={t('month.byMonth')}>
      <View style={styles.chart}>
        {bars.map(({month, count}) => {
          const selected = month === chosen;
          return (
            <Pressable
              key={month}
              role="button"
              aria-label={t('month.bar', {month: formatMonth(month), count})}
              aria-pressed={selected}
              accessibilityState={{selected}}
              onPress={() => onChoose(month)}
              style={({pressed}) => [styles.column, large && styles.threeAcross, pressed && PRESSED]}>
              <Text variant="strong">{formatNumber(count)}</Text>
              <View style={[styles.bar, !selected && styles.pale, {height: Math.max(2, (TALLEST * count) / most)}]} />
              <Text variant="small" tone={selected ? 'accent' : 'secondary'} style={selected && styles.bold}>
                {formatMonth(month, 'short')}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  chart: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -8},
  column: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 3, minHeight: 48},
  threeAcross: {flexBasis: '30%'},
  bar: {width: 32, borderTopStartRadius: 4, borderTopEndRadius: 4, backgroundColor: colors.primary},
  pale: {opacity: 0.45},
  bold: {fontWeight: '700'},
}));
