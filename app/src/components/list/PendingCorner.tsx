import {useDeferredValue, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSnapshot} from '../../context/SessionContext';
import {PendingMark} from '../sync/PendingMark';

/** A card's pending mark. It lies over the card, so it adds no height. */
export function PendingCorner({rvId}: {rvId: string}): ReactElement | null {
  // Mounting it lays the list out again, which can wait until the tap is painted.
  const pending = useDeferredValue(useSnapshot(({records}) => records.get(rvId)?.pending));
  return pending ? (
    <View style={styles.corner}>
      <PendingMark />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  corner: {position: 'absolute', top: 8, end: 10},
});
