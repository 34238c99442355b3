import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP, useColors} from '../../theme';
import type {SoftTone} from './Badge';
import {LineIcon} from './LineIcon';
import {Text} from './Text';

const ICONS = {
  accent: 'info-outline',
  warning: 'warning-amber',
  error: 'error-outline',
  success: 'check-circle-outline',
} as const;

interface Props {
  text: string;
  tone?: SoftTone;
  live?: boolean;
}

/** A tinted sentence that the user should not miss. An error is read out when it appears, as is any `live` one. */
export function Notice({text, tone = 'accent', live = tone === 'error'}: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.notice, {backgroundColor: colors[`${tone}Soft`]}]}>
      <LineIcon name={ICONS[tone]} tone={tone} />
      <Text {...(live && {role: 'alert', 'aria-live': 'assertive'})}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', gap: 8, padding: GAP, borderRadius: 8},
});
