import type {ReactElement} from 'react';
import {View} from 'react-native';
import {TARGET, textSize, themedStyles} from '../../theme';
import {QuickButton} from '../controls/QuickButton';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';

interface Props {
  icon: IconName;
  title: string;
  /** Says to a screen reader whose door it is. */
  label: string;
  /** It has been pressed, and now shows a tick. */
  done?: boolean;
  onPress: () => void;
  testID: string;
}

/** A small button at the end of a row. Its tick changes no size, so nothing moves under the finger. */
export function DoorButton({icon, title, label, done = false, onPress, testID}: Props): ReactElement {
  const styles = useStyles();
  const tone = done ? 'success' : 'accent';
  return (
    <QuickButton testID={testID} aria-label={label} onPress={onPress} style={[styles.button, done && styles.done]}>
      <View testID={done ? 'tick' : undefined}>
        <Icon name={done ? 'check' : icon} size={20} tone={tone} />
      </View>
      <Text variant="strong" tone={tone} style={styles.title}>
        {title}
      </Text>
    </QuickButton>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    minHeight: TARGET,
    paddingHorizontal: 5,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.edge,
  },
  done: {borderColor: colors.successSoft, backgroundColor: colors.successSoft},
  title: {fontSize: textSize(13), textAlign: 'center'},
}));
