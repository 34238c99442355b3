import type {ReactElement} from 'react';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {t} from '../../i18n';
import {GAP, PRESSED, TARGET, themedStyles, useHasLargeText, useTextScale} from '../../theme';
import {Text} from '../display/Text';

/** In milliseconds. It stays after Undo, or the second half of a double tap would land on what is underneath. */
export const toastDuration = (undone: boolean): number => (undone ? 2_000 : 8_000);

/** The tab bar and a toast of three lines, of which only the lines grow with the text. */
const bottomZone = (textScale: number): number => 150 + 60 * textScale;

/** With less room than this beside it, Undo goes under the message. */
const MESSAGE_WIDTH = 90;

interface Props {
  message: string;
  /** A second line, where there is room. */
  detail?: string;
  /** How far down the window the finger was. */
  touchY: number;
  /** Absent once the action has been undone. */
  onUndo?: () => void;
  /** It tells of something that cannot be undone. It has no action, so taps go through it. */
  final?: boolean;
  role?: 'alert';
}

/** Stands at the foot of a screen, or at its head when the finger is down there and could hit Undo by mistake. */
export function Toast({message, detail, touchY, onUndo, final, role}: Props): ReactElement {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const scale = useTextScale();
  const atTop = touchY > Math.max(height / 2, height - bottomZone(scale));
  const large = useHasLargeText();
  const variant = large ? 'small' : 'body';
  return (
    <View testID="toast" role={role} style={[styles.toast, atTop ? styles.top : styles.bottom, final && styles.final]}>
      <View style={[styles.message, {flexBasis: MESSAGE_WIDTH * scale}]}>
        <Text variant={variant} style={styles.words}>
          {message}
        </Text>
        {detail !== undefined && !large && (
          <Text variant="small" style={styles.words}>
            {detail}
          </Text>
        )}
      </View>
      {onUndo ? (
        <Pressable
          testID="undo"
          role="button"
          onPress={onUndo}
          style={({pressed}) => [styles.undo, pressed && PRESSED]}>
          <Text variant={variant} style={styles.action}>
            {t('door.undo.action')}
          </Text>
        </Pressable>
      ) : final ? null : (
        <View style={styles.undo}>
          <Text variant={variant} style={styles.words}>
            {t('door.undo.done')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    position: 'absolute',
    start: GAP,
    end: GAP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: 8,
    backgroundColor: colors.toast,
  },
  top: {top: 6},
  bottom: {bottom: 16},
  final: {pointerEvents: 'none', paddingEnd: 14},
  message: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: 56,
    paddingVertical: 6,
    paddingStart: 14,
  },
  words: {color: colors.onToast},
  undo: {alignItems: 'flex-end', justifyContent: 'center', minHeight: TARGET, paddingHorizontal: 14},
  action: {color: colors.toastAction, fontWeight: '700'},
}));
