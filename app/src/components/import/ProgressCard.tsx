import type {ReactElement} from 'react';
import {View} from 'react-native';
import {t} from '../../i18n';
import {themedStyles} from '../../theme';
import type {ImportProgress} from '../../types/imports';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

export function ProgressCard({work, done, total}: ImportProgress): ReactElement {
  const styles = useStyles();
  const title = t(`files.import.${work}`);
  const percent = total === 0 ? 0 : Math.round((100 * done) / total);
  return (
    <Card testID="import-progress" title={title}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.bar, {width: `${percent}%`}]} />
      </View>
      {total > 0 && <Text tone="secondary">{t('files.import.progress', {done, total})}</Text>}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  track: {height: 10, borderRadius: 5, overflow: 'hidden', backgroundColor: colors.border},
  bar: {height: '100%', backgroundColor: colors.primary},
}));
