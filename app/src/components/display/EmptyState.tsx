import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../../theme';
import {Card} from '../layout/Card';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** The button for what to do next. */
  children?: ReactNode;
}

export function EmptyState({icon, title, message, children}: Props): ReactElement {
  return (
    <Card>
      <View style={styles.words}>
        <Icon name={icon} size={48} />
        <Text variant="heading" role="heading" aria-level={2} style={styles.centred}>
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="secondary" style={styles.centred}>
            {message}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: {alignItems: 'center', gap: GAP, paddingVertical: 2 * GAP},
  centred: {textAlign: 'center', alignSelf: 'stretch'},
});
