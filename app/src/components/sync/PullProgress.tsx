import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSyncStatus} from '../../context/SessionContext';
import {useFrozen} from '../../hooks/useFrozen';
import {t} from '../../i18n';
import {GAP} from '../../theme';
import {ProgressBar} from '../display/ProgressBar';
import {Text} from '../display/Text';

/** Says that the list is not whole yet. While `steady` it stands still, as the list does. */
export function PullProgress({steady = false}: {steady?: boolean}): ReactElement | null {
  const receiving = useFrozen(useSyncStatus().receiving, steady);
  if (!receiving) {
    return null;
  }
  const words = t('sync.receiving', receiving);
  return (
    <View testID="pull-progress" style={styles.progress}>
      <Text variant="small" tone="secondary">
        {words}
      </Text>
      <ProgressBar label={words} {...receiving} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 4, paddingHorizontal: GAP, paddingVertical: 8},
});
