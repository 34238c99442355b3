import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {GAP, PRESSED, TARGET, themedStyles} from '../../theme';
import {formatNumber} from '../../utils/words';
import {Icon, type IconName} from '../display/Icon';
import {SpareIcon} from '../display/SpareIcon';
import {Text} from '../display/Text';
import {Cluster} from './Cluster';

interface Props {
  label: string;
  /** At the right, in grey. */
  value?: string;
  /** At the right, in bold blue. */
  figure?: number;
  icon?: IconName;
  /** Further lines under the label. */
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** The grey rounded row inside a card: a figure, a person, or a way to another screen. */
export function Row({label, value, figure, icon, children, onPress, testID}: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <SpareIcon name={icon} />}
      <View style={styles.lines}>
        <Cluster style={styles.ends}>
          <Text>{label}</Text>
          {value !== undefined && <Text tone="secondary">{value}</Text>}
        </Cluster>
        {children}
      </View>
      {figure !== undefined && (
        <Text variant="heading" tone="accent" style={styles.figure}>
          {formatNumber(figure)}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Pressable testID={testID} role="button" onPress={onPress} style={({pressed}) => [styles.row, pressed && PRESSED]}>
      {content}
      <Icon name="chevron-right" tone="secondary" />
    </Pressable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: TARGET,
    padding: GAP,
    borderRadius: 8,
    backgroundColor: colors.row,
  },
  figure: {flexShrink: 0},
  lines: {flex: 1, gap: 4},
  ends: {justifyContent: 'space-between', rowGap: 0},
}));
