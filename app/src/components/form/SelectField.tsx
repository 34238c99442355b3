import {useField} from 'formik';
import type {ReactElement} from 'react';
import type {Option} from '../controls/Choices';
import {Select} from '../controls/Select';
import {Field, type FieldProps} from './Field';

export function SelectField({options, ...field}: FieldProps & {options: readonly Option<string>[]}): ReactElement {
  const [{value}, , {setValue}] = useField<string>(field.name);
  return (
    <Field {...field}>
      <Select
        testID={field.name}
        label={field.label}
        options={options}
        value={value}
        onChange={chosen => void setValue(chosen)}
      />
    </Field>
  );
}
