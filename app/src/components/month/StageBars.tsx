import {PROGRESS_STAGES} from '@rvt/rules';
import countBy from 'lodash/countBy';
import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSession} from '../../context/SessionContext';
import {useDeferredSnapshot} from '../../hooks/useDeferredSnapshot';
import {t} from '../../i18n';
import {themedStyles, useHasLargeText} from '../../theme';
import {isMine} from '../../utils/people';
import {formatNumber} from '../../utils/words';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

/** How many on the user's list stand at each stage now. */
export function StageBars(): ReactElement | null {
  const styles = useStyles();
  const large = useHasLargeText();
  const {userId} = useSession();
  const {records} = useDeferredSnapshot();
  const counts = useMemo(() => {
    const listed = [...records.values()].filter(({rv}) => rv.status !== 'archived' && isMine(rv, userId));
    return countBy(listed, ({rv}) => rv.progressStage);
  }, [records, userId]);
  const most = Math.max(0, ...Object.values(counts));
  if (most === 0) {
    return null;
  }
  return (
    <Card testID="stage-bars" title={t('month.stages')}>
      {PROGRESS_STAGES.map(stage => {
        const count = counts[stage] ?? 0;
        return (
          <View key={stage} accessible style={!large && styles.line}>
            <Text style={!large && styles.half}>{t(`common.stage.${stage}`)}</Text>
            <View style={[styles.line, !large && styles.half]}>
              <View style={[styles.bar, {width: `${(70 * count) / most}%`}]} />
              <Text variant="strong" style={styles.count}>
                {formatNumber(count)}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  line: {flexDirection: 'row', alignItems: 'center', gap: 8},
  half: {flex: 1},
  bar: {flexShrink: 1, minWidth: 2, height: 14, borderRadius: 4, backgroundColor: colors.primary},
  count: {flexShrink: 0},
}));
