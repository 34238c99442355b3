import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {PRESSED, TARGET, useHasLargeText, useLabelSize, useTextScale} from '../../theme';
import {Icon, type IconName} from '../display/Icon';
import {Text, type Tone} from '../display/Text';

interface Props {
  icon: IconName;
  words: string;
  tone: Tone;
  onPress: () => void;
}

/** What is left at 320 dp between a large title and Add, in dp and in letters. */
const ROOM = {width: 112, letters: 12};

/** Says where the user's changes are. It never makes the header taller, since that would move the list. */
export function HeaderStatus({icon, words, tone, onPress}: Props): ReactElement {
  const large = useHasLargeText();
  const scale = useTextScale();
  const labelSize = useLabelSize();
  const fitsOneLine = words.length <= ROOM.letters;
  return (
    <Pressable
      testID="sync-indicator"
      role="button"
      aria-label={words}
      onPress={onPress}
      style={({pressed}) => [styles.status, large && styles.stacked, pressed && PRESSED]}>
      {(fitsOneLine || !large) && <Icon name={icon} tone={tone} />}
      <Text
        variant="small"
        tone={tone}
        style={large ? [styles.label, labelSize] : !fitsOneLine && {maxWidth: 84 * scale}}>
        {words}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', gap: 4, minWidth: TARGET, minHeight: TARGET, paddingEnd: 8},
  stacked: {flexDirection: 'column', justifyContent: 'center', gap: 0},
  label: {maxWidth: ROOM.width, textAlign: 'center'},
});
