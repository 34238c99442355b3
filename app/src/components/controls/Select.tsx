import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, TARGET, textSize, themedStyles, useColors} from '../../theme';
import type {Option} from './Choices';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  testID?: string;
}

/** One of many options, in the platform's own picker. */
export function Select<Value extends string>({label, options, value, onChange, testID}: Props<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <Picker
        testID={testID}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={chosen => onChange(chosen)}
        dropdownIconColor={colors.text}
        style={styles.picker}
        itemStyle={styles.item}>
        {options.map(option => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  picker: {
    minHeight: TARGET,
    paddingHorizontal: 6,
    borderWidth: 0,
    // A browser draws its arrow against the border, whatever the padding.
    borderEndWidth: 8,
    borderColor: 'transparent',
    borderRadius: RADIUS,
    outlineColor: colors.accent,
    color: colors.text,
    backgroundColor: colors.card,
    fontFamily: 'System',
    fontSize: textSize(17),
  },
  item: {color: colors.text},
}));
