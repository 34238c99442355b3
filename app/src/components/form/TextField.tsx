import {Input, type InputProps} from '@rneui/themed';
import {useField, useFormikContext} from 'formik';
import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import type {TextInput, TextInputProps} from 'react-native';
import {themedStyles} from '../../theme';
import {Field, type FieldProps} from './Field';

export function TextField({name, label, optional, hint, ...input}: FieldProps & TextInputProps): ReactElement {
  const styles = useStyles();
  const [{value}, {touched, error}, {setValue}] = useField<string>(name);
  const {errors, isSubmitting} = useFormikContext();
  const ref = useRef<TextInput & InputProps>(null);
  const invalid = touched && error !== undefined;

  // Focus scrolls the first fault into view when a save is turned down.
  const focusIfFirstFault = useEffectEvent(() => invalid && Object.keys(errors)[0] === name && ref.current?.focus());
  useEffect(() => {
    if (!isSubmitting) {
      focusIfFirstFault();
    }
  }, [isSubmitting]);

  return (
    <Field name={name} label={label} optional={optional} hint={hint}>
      <Input
        autoComplete="off"
        {...(input as InputProps)}
        ref={ref}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        onChangeText={text => void setValue(text)}
        inputStyle={[input.multiline && styles.multiline, invalid && styles.invalid]}
      />
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  multiline: {minHeight: 84, verticalAlign: 'top'},
  invalid: {borderColor: colors.error, outlineColor: colors.error},
}));
