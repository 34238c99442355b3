import {useState, type ReactElement, type ReactNode} from 'react';
import {Platform, View, type ViewStyle} from 'react-native';
import {useObservable} from '../../context/ClientContext';
import {useCovered} from '../../context/CoveredContext';
import {useSession} from '../../context/SessionContext';
import {themedStyles} from '../../theme';
import {LockCover} from './LockCover';

/** The screens start at the first unlock. After that they are only hidden, so a form keeps its text and its place. */
export function LockGate({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const locked = useObservable(useSession().lock).phase === 'locked';
  const covered = useCovered();
  const [started, setStarted] = useState(!locked);
  if (!started && !locked) {
    setStarted(true);
  }
  return (
    <View style={styles.ground}>
      <View collapsable={false} aria-hidden={locked} style={[styles.ground, covered && styles.hidden]}>
        {started && children}
      </View>
      {locked && <LockCover />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  ground: {flex: 1, backgroundColor: colors.ground},
  // In a browser this also keeps the screens from the Tab key, from Find and from print.
  hidden: {opacity: 0, pointerEvents: 'none', ...(Platform.OS === 'web' && {visibility: 'hidden'})} as ViewStyle,
}));
