import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {PRESSED, RADIUS, TARGET, textSize, themedStyles, useHasLargeText, useLabelSize} from '../../theme';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';

interface Props {
  icon?: IconName;
  title?: string;
  /** For a screen reader, where the title is left out or says too little. */
  label?: string;
  /** The title goes under the icon, where there is no room beside it. */
  stacked?: boolean;
  filled?: boolean;
  /** It is a switch, which is on while filled. */
  toggles?: boolean;
  onPress: () => void;
  testID: string;
}

/** An outlined control above a list, filled while it is narrowing or reordering it. */
export function Pill({icon, label, title, stacked, filled = false, toggles, ...props}: Props): ReactElement {
  const styles = useStyles();
  const large = useHasLargeText();
  const labelSize = useLabelSize();
  const tone = filled ? 'onPrimary' : 'accent';
  return (
    <Pressable
      {...props}
      {...(toggles && {'aria-pressed': filled, accessibilityState: {selected: filled}})}
      role="button"
      aria-label={label}
      style={({pressed}) => [
        styles.pill,
        stacked && styles.stacked,
        !title && styles.round,
        filled && styles.filled,
        pressed && PRESSED,
      ]}>
      {icon && <Icon name={icon} size={large && !stacked ? 34 : 22} tone={tone} />}
      {title && (
        <Text tone={tone} style={stacked ? labelSize : styles.title}>
          {title}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    maxWidth: '100%',
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: TARGET / 2,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  stacked: {flexDirection: 'column', gap: 0, paddingHorizontal: 7, borderRadius: RADIUS},
  round: {paddingHorizontal: 0},
  filled: {borderColor: colors.primary, backgroundColor: colors.primary},
  title: {fontSize: textSize(15), paddingHorizontal: 1},
}));
