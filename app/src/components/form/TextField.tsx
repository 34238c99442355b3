import {Input, type InputProps} from '@rneui/themed';
import {useField} from 'formik';
import {useRef, type ReactElement} from 'react';
import type {TextInput, TextInputProps} from 'react-native';
import {themedStyles} from '../../theme';
import {Field, type FieldProps} from './Field';

export function TextField({name, label, optional, hint, ...input}: FieldProps & TextInputProps): ReactElement {
  const styles = useStyles();
  const [{value}, {touched, error}, {setValue}] = useField<string>(name);
  const ref = useRef<TextInput & InputProps>(null);
  const invalid = touched && error !== undefined;

  return (
    <Field name={name} label={label} optional={optional} hint={hint} onFirstFault={() => ref.current?.focus()}>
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
