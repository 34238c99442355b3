import {Button as BaseButton} from '@rneui/themed';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {themedStyles, useColors} from '../../theme';
import {Icon, type IconName} from '../display/Icon';
import {SpareIcon} from '../display/SpareIcon';
import {Text} from '../display/Text';

const TONES = {primary: 'onPrimary', outline: 'accent', danger: 'error', plain: 'accent', done: 'success'} as const;

export interface ButtonProps {
  title: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  /** Shares the width of a `Cluster`. */
  grow?: boolean;
  /** For a screen reader, where the title alone does not say what the button acts on. */
  label?: string;
  testID?: string;
}

export function Button({
  title,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  grow,
  label,
  testID,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[kind];
  return (
    <BaseButton
      testID={testID}
      aria-label={label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      containerStyle={[styles.container, grow && styles.grow]}
      buttonStyle={styles[kind]}>
      {busy ? <ActivityIndicator color={colors[tone]} aria-hidden /> : icon && <SpareIcon name={icon} tone={tone} />}
      {kind === 'done' && <Icon name="check" tone={tone} />}
      <Text variant="strong" tone={tone} style={styles.title}>
        {title}
      </Text>
    </BaseButton>
  );
}

const useStyles = themedStyles(colors => ({
  container: {maxWidth: '100%', overflow: 'visible'},
  grow: {flexGrow: 1},
  primary: {},
  outline: {backgroundColor: colors.card, borderWidth: 1, borderColor: colors.edge},
  danger: {backgroundColor: colors.card, borderWidth: 1, borderColor: colors.error},
  plain: {backgroundColor: 'transparent'},
  done: {backgroundColor: colors.successSoft, borderWidth: 1, borderColor: colors.successSoft},
  title: {textAlign: 'center'},
}));
