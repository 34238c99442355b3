import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, Platform, StyleSheet, Text} from 'react-native';

/** Has a screen reader say `text` whenever it changes. A browser does that only for a live region already in the page. */
export function Announcer({text}: {text: string}): ReactElement | null {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
  return Platform.OS === 'web' ? (
    <Text role="status" style={styles.unseen}>
      {text}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  unseen: {position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0},
});
