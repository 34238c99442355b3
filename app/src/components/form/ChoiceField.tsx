import {useField} from 'formik';
import type {ReactElement} from 'react';
import {Choices, type Option} from '../controls/Choices';
import {Field, type FieldProps} from './Field';

export function ChoiceField<Value extends string | number | null>({
  options,
  ...field
}: FieldProps & {options: readonly Option<Value>[]}): ReactElement {
  const [{value}, , {setValue}] = useField<Value>(field.name);
  return (
    <Field {...field}>
      <Choices label={field.label} options={options} chosen={value} onPress={chosen => void setValue(chosen)} />
    </Field>
  );
}
