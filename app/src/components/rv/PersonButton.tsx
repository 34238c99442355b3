import type {ReturnVisit} from '@rvt/rules';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {GAP, PRESSED, TARGET, useHasLargeText} from '../../theme';
import {Text} from '../display/Text';
import {InterestBadge} from '../interest/InterestBadge';
import {Cluster} from '../layout/Cluster';

interface Props {
  rv: Pick<ReturnVisit, 'alias' | 'interest'>;
  onPress: () => void;
  /** Lines under the name. */
  children: ReactNode;
}

/** A badge and a name. In large text the lines take the whole width, and a long name goes under the badge. */
export function PersonButton({rv, onPress, children}: Props): ReactElement {
  const large = useHasLargeText();
  const badge = <InterestBadge level={rv.interest} />;
  return (
    <Pressable role="button" onPress={onPress} style={({pressed}) => [styles.person, pressed && PRESSED]}>
      {!large && badge}
      <View style={styles.lines}>
        <Cluster>
          {large && badge}
          <Text testID="plan-alias" variant="heading">
            {rv.alias}
          </Text>
        </Cluster>
        {children}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  person: {flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: TARGET},
  lines: {flex: 1},
});
