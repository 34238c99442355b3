import type {ReactElement} from 'react';
import {StyleSheet, View, useColorScheme} from 'react-native';
import {EmptyState} from '../src/components/display/EmptyState';
import {Text} from '../src/components/display/Text';
import {t} from '../src/i18n';
import {GAP, SchemeContext} from '../src/theme';
import {PALETTES} from '../src/theme/colors';

export function AlreadyOpen({appearance = 'system'}: {appearance?: unknown}): ReactElement {
  const system = useColorScheme();
  const scheme = (appearance === 'system' ? system : appearance) === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <View role="main" style={[styles.page, {backgroundColor: PALETTES[scheme].ground}]}>
        <Text variant="title" tone="accent" role="heading" aria-level={1} style={styles.name}>
          {t('common.appName')}
        </Text>
        <EmptyState icon="tab" title={t('sync.otherTab.title')} message={t('sync.otherTab.message')} />
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, justifyContent: 'center', gap: GAP, padding: GAP},
  name: {textAlign: 'center'},
});
