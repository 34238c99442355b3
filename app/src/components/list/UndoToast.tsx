import {useEffect, type ReactElement} from 'react';
import {Pressable, useWindowDimensions, View} from 'react-native';
import type {InterestChange} from '../../hooks/useInterestChange';
import {t} from '../../i18n';
import {GAP, PRESSED, TARGET, themedStyles, useHasLargeText, useTextScale} from '../../theme';
import {ordinal} from '../../utils/ordinal';
import {Text} from '../display/Text';
import {ADD_BUTTON_SPACE} from './AddButton';

const SHOWN_FOR_MS = 8_000;
/** It stays after Undo, or the second half of a double tap would land on the card underneath. */
const AFTER_UNDO_MS = 2_000;
/** The tab bar and a toast of three lines, at the usual text size. */
const BOTTOM_ZONE = 210;

interface Props {
  change: InterestChange;
  /** The card's position in the coming order; -1 when the filter no longer lets it through. */
  index: number;
  /** How far down the window the finger was. */
  touchY: number;
  onUndo: () => void;
  onTimeout: () => void;
}

/** Stands at the foot of the list, or over the toolbar when the finger is down there and could hit Undo by mistake. */
export function UndoToast({change, index, touchY, onUndo, onTimeout}: Props): ReactElement {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const atTop = touchY > Math.max(height / 2, height - BOTTOM_ZONE * useTextScale());
  const large = useHasLargeText();
  useEffect(() => {
    const timer = setTimeout(onTimeout, change.isUndo ? AFTER_UNDO_MS : SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [change, onTimeout]);

  return (
    <View testID="toast" style={[styles.toast, atTop ? styles.top : styles.bottom, large && styles.wide]}>
      <View style={styles.message}>
        <Text style={styles.words}>{change.message}</Text>
        {!large && (
          <Text variant="small" style={styles.words}>
            {index < 0 ? t('list.interest.filteredOut') : t('list.interest.place', {place: ordinal(index + 1)})}
          </Text>
        )}
      </View>
      {change.isUndo ? (
        <View style={styles.undo}>
          <Text style={styles.words}>{t('list.interest.undone')}</Text>
        </View>
      ) : (
        <Pressable
          testID="undo"
          role="button"
          onPress={onUndo}
          style={({pressed}) => [styles.undo, pressed && PRESSED]}>
          <Text style={styles.action}>{t('list.interest.undo')}</Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  toast: {position: 'absolute', left: GAP, flexDirection: 'row', borderRadius: 8, backgroundColor: colors.toast},
  top: {top: 6, right: GAP},
  bottom: {bottom: 16, right: ADD_BUTTON_SPACE},
  wide: {right: GAP, flexDirection: 'column'},
  message: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: 56,
    paddingVertical: 6,
    paddingLeft: 14,
  },
  words: {color: colors.onToast},
  undo: {alignItems: 'flex-end', justifyContent: 'center', minHeight: TARGET, paddingHorizontal: 16},
  action: {color: colors.toastAction, fontWeight: '700'},
}));
