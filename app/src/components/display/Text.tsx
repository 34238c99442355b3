import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {ALIGN_START} from '../../services/platform/direction';
import {textSize, themedStyles} from '../../theme';

export type Tone = 'text' | 'secondary' | 'accent' | 'error' | 'warning' | 'success' | 'onPrimary';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
}

export function Text({variant = 'body', tone = 'text', style, ...props}: Props): ReactElement {
  const tones = useTones();
  return <NativeText {...props} style={[variants.body, variants[variant], tones[tone], style]} />;
}

const variants = StyleSheet.create({
  body: {fontSize: textSize(16), flexShrink: 1, minWidth: 0, textAlign: ALIGN_START},
  small: {fontSize: textSize(14)},
  strong: {fontWeight: '600'},
  heading: {fontSize: textSize(17), fontWeight: '700'},
  title: {fontSize: textSize(20), fontWeight: '700'},
});

const useTones = themedStyles(colors => ({
  text: {color: colors.text},
  secondary: {color: colors.secondary},
  accent: {color: colors.accent},
  error: {color: colors.error},
  warning: {color: colors.warning},
  success: {color: colors.success},
  onPrimary: {color: colors.onPrimary},
}));
