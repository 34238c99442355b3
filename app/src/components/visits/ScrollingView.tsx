import {useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {GAP} from '../../theme';
import {OncePulled} from '../sync/OncePulled';

/** The frame of Plan and Month. */
export function ScrollingView({children, ...props}: ScrollViewProps & {children: ReactElement}): ReactElement {
  const scroll = useRef<ScrollView>(null);
  useScrollToTop(scroll);
  return (
    <ScrollView {...props} ref={scroll} tabIndex={0} contentContainerStyle={styles.content}>
      <OncePulled>{children}</OncePulled>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: GAP, padding: GAP},
});
