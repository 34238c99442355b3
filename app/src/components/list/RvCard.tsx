import {useNavigation} from '@react-navigation/native';
import type {Interest} from '@rvt/rules';
import {memo, useCallback, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useLanguage} from '../../context/LanguageContext';
import {PRESSED, RADIUS, themedStyles, useHasLargeText, useTextScale} from '../../theme';
import type {RvRecord} from '../../types';
import {InterestBadge} from '../interest/InterestBadge';
import {InterestControl} from '../interest/InterestControl';
import {LatestLevel} from './LatestLevel';
import {PendingCorner} from './PendingCorner';
import {RvSummary} from './RvSummary';

interface Props {
  /** May lag behind the store while a finger is on the list. The level and the pending mark never do. */
  record: RvRecord;
  /** Without it the card is read-only. */
  onInterest?: (rvId: string, level: Interest) => void;
  ownerName?: string;
  /** The search that found it. */
  query?: string;
}

const PENDING_WIDTH = 76;

/** Opens the RV when pressed. Its height depends on neither the level nor the pending mark. */
export const RvCard = memo(function RvCard({record, onInterest, ownerName, query = ''}: Props): ReactElement {
  useLanguage();
  const styles = useStyles();
  const navigation = useNavigation();
  const {id, alias} = record.rv;
  const onChange = useCallback((chosen: Interest) => onInterest?.(id, chosen), [onInterest, id]);
  const scale = useTextScale();
  // Beside the badge, large text would be left a word or two on each line.
  const stacked = useHasLargeText();
  return (
    <View testID="rv-card" style={styles.card}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('RvDetail', {rvId: id})}
        style={({pressed}) => [styles.top, !stacked && styles.beside, !onInterest && styles.alone, pressed && PRESSED]}>
        <LatestLevel rv={record.rv}>{level => <InterestBadge level={level} />}</LatestLevel>
        <RvSummary
          record={record}
          ownerName={ownerName}
          query={query}
          cornerWidth={stacked ? 0 : PENDING_WIDTH * scale}
        />
        <PendingCorner rvId={id} />
      </Pressable>
      {onInterest && (
        <View style={styles.levels}>
          <LatestLevel rv={record.rv}>
            {level => <InterestControl value={level} personName={alias} onChange={onChange} />}
          </LatestLevel>
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  card: {borderRadius: RADIUS, backgroundColor: colors.card},
  top: {columnGap: 10, rowGap: 6, paddingHorizontal: 8, paddingTop: 5, paddingBottom: 4, borderRadius: RADIUS},
  beside: {flexDirection: 'row', alignItems: 'center'},
  alone: {paddingTop: 10, paddingBottom: 10},
  levels: {paddingHorizontal: 8, paddingBottom: 6},
}));
