import {useField} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {Text} from '../Text';

export interface FieldProps {
  name: string;
  label: string;
  optional?: boolean;
  hint?: string;
}

/** A control's label, hint and error. */
export function Field({name, label, optional, hint, children}: FieldProps & {children: ReactNode}): ReactElement {
  const [, {touched, error}] = useField(name);
  return (
    <View style={styles.field}>
      <Text variant="strong">{optional ? t('common.form.optional', {label}) : label}</Text>
      {hint !== undefined && (
        <Text variant="small" tone="secondary">
          {hint}
        </Text>
      )}
      {children}
      {touched && error !== undefined && (
        <Text testID={`${name}-error`} tone="error" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6, paddingBottom: 4},
});
