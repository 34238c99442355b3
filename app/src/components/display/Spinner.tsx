import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {t} from '../../i18n';
import {useColors} from '../../theme';

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      size="large"
      color={useColors().accent}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: 30},
});
