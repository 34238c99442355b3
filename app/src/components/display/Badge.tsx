import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../../theme';
import {Text} from './Text';

export type SoftTone = 'accent' | 'warning' | 'error' | 'success';

export function Badge({text, tone}: {text: string; tone: SoftTone}): ReactElement {
  const colors = useColors();
  return (
    <Text variant="small" tone={tone} style={[styles.badge, {backgroundColor: colors[`${tone}Soft`]}]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 12,
    overflow: 'hidden',
    fontWeight: '600',
  },
});
