import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {AccessibilityInfo, Platform, StyleSheet, Text} from 'react-native';
import {useCovered} from '../../context/CoveredContext';

/** Has a screen reader say `text` whenever it changes. A browser does that only for a live region already in the page. */
export function Announcer({text}: {text: string}): ReactElement | null {
  const covered = useCovered();
  const announce = useEffectEvent((words: string) => {
    if (words && !covered) {
      AccessibilityInfo.announceForAccessibility(words);
    }
  });
  useEffect(() => announce(text), [text]);
  return Platform.OS === 'web' ? (
    <Text role="status" style={styles.unseen}>
      {text}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  unseen: {position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0},
});
