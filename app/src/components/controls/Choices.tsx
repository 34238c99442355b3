import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {PRESSED, RADIUS, TARGET, themedStyles, useHasLargeText} from '../../theme';
import {onSpaceKey} from '../../utils/keyboard';
import {ControlIcon} from '../display/ControlIcon';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';

export interface Option<Value> {
  value: Value;
  label: string;
  testID?: string;
}

interface Props<Value> {
  /** Names the group to a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  /** One value makes radio buttons; a list makes check boxes. */
  chosen: Value | readonly Value[];
  onPress: (value: Value) => void;
  /** Two to a line, and all of one width. */
  tiles?: boolean;
}

/** A few options, all in view, as pills. */
export function Choices<Value extends string | number | null>({
  label,
  options,
  chosen,
  onPress,
  tiles,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const large = useHasLargeText();
  const many = Array.isArray(chosen);
  return (
    <Cluster role={many ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(option => {
        const checked = many ? chosen.includes(option.value) : chosen === option.value;
        const press = (): void => onPress(option.value);
        return (
          <Pressable
            key={option.value}
            testID={option.testID}
            role={many ? 'checkbox' : 'radio'}
            aria-checked={checked}
            onPress={press}
            {...onSpaceKey(press)}
            style={({pressed}) => [
              styles.pill,
              tiles && [styles.tile, large && styles.wide],
              checked && styles.checked,
              pressed && PRESSED,
            ]}>
            {checked && <ControlIcon name="check" size={18} tone="onPrimary" />}
            <Text tone={checked ? 'onPrimary' : 'text'}>{option.label}</Text>
          </Pressable>
        );
      })}
    </Cluster>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    maxWidth: '100%',
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: TARGET / 2,
    borderColor: colors.outline,
  },
  tile: {flexGrow: 1, flexBasis: '45%', alignSelf: 'stretch', paddingHorizontal: 6, borderRadius: RADIUS},
  wide: {flexBasis: '100%'},
  checked: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
