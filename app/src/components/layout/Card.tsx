import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {GAP, RADIUS, themedStyles} from '../../theme';
import type {IconName} from '../display/Icon';
import {SpareIcon} from '../display/SpareIcon';
import {Text} from '../display/Text';

interface Props {
  title?: string;
  icon?: IconName;
  children?: ReactNode;
  testID?: string;
}

export function Card({title, icon, children, testID}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.card}>
      {title !== undefined && (
        <View style={styles.title}>
          {icon && <SpareIcon name={icon} />}
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {gap: GAP, padding: 12, borderRadius: RADIUS, backgroundColor: colors.card},
  title: {flexDirection: 'row', alignItems: 'center', gap: 6},
}));
