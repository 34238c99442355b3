import {useEffect, useMemo, useRef, useState, type ContextType, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {ShownOfferContext, UndoContext, type Undo, type UndoOffer} from '../../context/UndoContext';
import {t} from '../../i18n';
import {toastDuration} from './Toast';

export function UndoProvider({children}: {children: ReactNode}): ReactElement {
  const [shown, setShown] = useState<ContextType<typeof ShownOfferContext>>(null);
  const open = useRef<UndoOffer>(null);
  const touchY = useRef(0);

  const undo = useMemo<Undo>(() => {
    function withdraw(): void {
      open.current?.onLapse?.();
      open.current = null;
      setShown(null);
    }
    function offer(offered: UndoOffer): void {
      withdraw();
      open.current = offered;
      const toast = {message: offered.message, touchY: touchY.current};
      const onUndo = (): void => {
        if (open.current === offered) {
          open.current = null;
          offered.undo();
          setShown(toast);
          AccessibilityInfo.announceForAccessibility(t('door.undo.done'));
        }
      };
      setShown({...toast, onUndo});
      AccessibilityInfo.announceForAccessibility(offered.message);
    }
    function report(message: string): void {
      withdraw();
      setShown({message, touchY: touchY.current, final: true});
      AccessibilityInfo.announceForAccessibility(message);
    }
    return {offer, report, withdraw};
  }, []);

  useEffect(() => {
    const timer = shown ? setTimeout(undo.withdraw, toastDuration(!shown.onUndo && !shown.final)) : undefined;
    return () => clearTimeout(timer);
  }, [shown, undo]);
  useEffect(() => undo.withdraw, [undo]);

  const noteTouch = ({nativeEvent}: GestureResponderEvent): boolean => {
    touchY.current = nativeEvent.pageY;
    return false;
  };
  return (
    <UndoContext value={undo}>
      <ShownOfferContext value={shown}>
        <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
          {children}
        </View>
      </ShownOfferContext>
    </UndoContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
