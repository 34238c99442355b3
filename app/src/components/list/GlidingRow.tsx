import {createContext, useContext, type ReactElement} from 'react';
import {View, type CellRendererProps} from 'react-native';
import Animated from 'react-native-reanimated';
import {GAP, RADIUS, themedStyles} from '../../theme';
import type {RvRecord} from '../../types';
import type {RowLayout} from './RowLayout';
import {GLIDE_MS} from './useGlide';

interface RowState {
  layout?: RowLayout;
  shifts?: ReadonlyMap<string, number | null> | null;
  /** The card that was last changed. It is outlined, and passes over the others. */
  markedId?: string;
}

/** FlatList hands a cell no props of ours, and this way the card inside does not render again. */
export const RowContext = createContext<RowState>({});

export function GlidingRow({item: {rv}, children, onFocusCapture}: CellRendererProps<RvRecord>): ReactElement {
  const styles = useStyles();
  const {layout, shifts, markedId} = useContext(RowContext);
  const shift = shifts ? shifts.get(rv.id) : 0;
  const marked = rv.id === markedId;
  return (
    <Animated.View
      {...{onFocusCapture}}
      onLayout={({nativeEvent}) => layout?.measured(rv.id, nativeEvent.layout.height)}
      style={[
        styles.row,
        marked && styles.above,
        // A tap on a moving card was aimed at whoever stood there a moment ago.
        shift !== 0 && styles.moving,
        {opacity: shift === null ? 0 : 1, transform: [{translateY: shift ?? 0}]},
        {
          transitionProperty: ['transform', 'opacity'],
          transitionDuration: shifts ? GLIDE_MS : 0,
          transitionTimingFunction: 'ease-in-out',
        },
      ]}>
      {children}
      {marked && <View testID="changed-outline" style={styles.outline} />}
    </Animated.View>
  );
}

const BETWEEN_CARDS = 7;

const useStyles = themedStyles(colors => ({
  row: {paddingHorizontal: GAP, paddingBottom: BETWEEN_CARDS},
  above: {zIndex: 1},
  moving: {pointerEvents: 'none'},
  outline: {
    position: 'absolute',
    top: 0,
    left: GAP,
    right: GAP,
    bottom: BETWEEN_CARDS,
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));
