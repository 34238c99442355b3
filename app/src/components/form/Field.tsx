import {useField, useFormikContext} from 'formik';
import {useContext, useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {Text} from '../display/Text';
import {RevealContext} from './RevealContext';

export interface FieldProps {
  name: string;
  label: string;
  optional?: boolean;
  hint?: string;
}

interface Props extends FieldProps {
  /** Leads the user to this field, when a save is turned down and its fault is the first. By default it scrolls. */
  onFirstFault?: () => void;
  children: ReactNode;
}

/** A control's label, hint and error. */
export function Field({name, label, optional, hint, onFirstFault, children}: Props): ReactElement {
  const [, {touched, error}] = useField(name);
  const {errors, isSubmitting} = useFormikContext();
  const ref = useRef<View>(null);
  const reveal = useContext(RevealContext);
  const leadHere = useEffectEvent(
    () => touched && Object.keys(errors)[0] === name && (onFirstFault ?? reveal)?.(ref.current),
  );
  useEffect(() => {
    if (!isSubmitting) {
      leadHere();
    }
  }, [isSubmitting]);
  return (
    <View ref={ref} style={styles.field}>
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
