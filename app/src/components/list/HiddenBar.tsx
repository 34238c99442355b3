import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, themedStyles} from '../../theme';
import {Button, type ButtonProps} from '../controls/Button';
import {Text} from '../display/Text';

interface Props {
  title: string;
  detail?: string;
  action: Pick<ButtonProps, 'title' | 'label' | 'onPress'>;
  testID: string;
}

/** Says what the list is leaving out, beside the way to see it. */
export function HiddenBar({title, detail, action, testID}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.bar}>
      <View style={styles.words}>
        <Text variant="small" style={styles.title}>
          {title}
        </Text>
        {detail !== undefined && <Text variant="small">{detail}</Text>}
      </View>
      <Button kind="plain" {...action} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.accentSoft,
  },
  words: {flex: 1, paddingVertical: 6},
  title: {fontWeight: '700'},
}));
