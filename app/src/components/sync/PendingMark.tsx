import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';

export function PendingMark(): ReactElement | null {
  return useSession().alone ? null : (
    <View testID="pending" style={styles.mark}>
      <Icon name="schedule" size={16} tone="secondary" />
      <Text variant="small" tone="secondary">
        {t('sync.pending')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {flexDirection: 'row', alignItems: 'center', gap: 3},
});
