import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {PRESSED, TARGET, textSize, themedStyles, useHasLargeText} from '../../theme';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';

interface Props {
  icon: IconName;
  label: string;
  /** Left out where the search box needs the room. */
  title?: string;
  filled?: boolean;
  onPress: () => void;
  testID: string;
}

export function ToolbarPill({icon, label, title, filled, ...props}: Props): ReactElement {
  const styles = useStyles();
  const large = useHasLargeText();
  const tone = filled ? 'onPrimary' : 'accent';
  return (
    <Pressable
      {...props}
      role="button"
      aria-label={label}
      style={({pressed}) => [styles.pill, large && styles.tight, filled && styles.filled, pressed && PRESSED]}>
      <Icon name={icon} size={large ? 34 : 22} tone={tone} />
      {title && (
        <Text tone={tone} style={styles.title}>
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
    gap: 4,
    minHeight: TARGET,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: TARGET,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tight: {paddingHorizontal: 7},
  filled: {borderColor: colors.primary, backgroundColor: colors.primary},
  title: {fontSize: textSize(15), paddingRight: 2},
}));
