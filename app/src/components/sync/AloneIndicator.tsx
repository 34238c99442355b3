import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {PRESSED, TARGET, useHasLargeText, useTextScale} from '../../theme';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';

/** Stands in the header where the state of sync would, and leads to what it means. */
export function AloneIndicator(): ReactElement | null {
  const navigation = useNavigation();
  const maxWidth = 76 * useTextScale();
  return useHasLargeText() ? null : (
    <Pressable
      testID="sync-indicator"
      role="button"
      onPress={() => navigation.navigate('Tabs', {screen: 'Profile'}, {pop: true})}
      style={({pressed}) => [styles.indicator, pressed && PRESSED]}>
      <Icon name="smartphone" tone="secondary" />
      <Text variant="small" tone="secondary" style={{maxWidth}}>
        {t('wayIn.alone.header')}
      </Text>
    </Pressable>
  );
}

/** Beside a large title there is no room for the words, so they go under the header. */
export function AloneLine(): ReactElement | null {
  const {alone} = useSession();
  return useHasLargeText() && alone ? (
    <Text variant="small" tone="secondary" style={styles.line}>
      {t('wayIn.alone.header')}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  indicator: {flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TARGET, paddingEnd: 6},
  line: {textAlign: 'center', paddingTop: 4},
});
