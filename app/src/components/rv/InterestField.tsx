import type {Interest} from '@rvt/rules';
import {useField} from 'formik';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {Field} from '../form/Field';
import {InterestControl} from '../interest/InterestControl';

export function InterestField({personName}: {personName: string}): ReactElement {
  const [{value}, , {setValue}] = useField<Interest>('interest');
  return (
    <Field name="interest" label={t('rv.field.interest')}>
      <InterestControl withWords value={value} personName={personName} onChange={level => void setValue(level)} />
    </Field>
  );
}
