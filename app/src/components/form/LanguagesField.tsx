import {useField} from 'formik';
import xor from 'lodash/xor';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {languageName, languageOptions} from '../../utils/languages';
import {Choices} from '../controls/Choices';
import {Select} from '../controls/Select';
import {Field, type FieldProps} from './Field';

export function LanguagesField(field: FieldProps): ReactElement {
  const [{value: chosen}, {initialValue = []}, {setValue}] = useField<string[]>(field.name);
  const toggle = (code: string): void => void setValue(xor(chosen, [code]));
  const inView = [...new Set([...initialValue, ...chosen])];
  const add = t('account.details.addLanguage');
  return (
    <Field {...field}>
      <Choices
        label={field.label}
        options={inView.map(code => ({value: code, label: languageName(code)}))}
        chosen={chosen}
        onPress={toggle}
      />
      <Select
        testID="add-language"
        label={add}
        options={[{value: '', label: add}, ...languageOptions([]).filter(({value}) => !chosen.includes(value))]}
        value=""
        onChange={code => code && toggle(code)}
      />
    </Field>
  );
}
