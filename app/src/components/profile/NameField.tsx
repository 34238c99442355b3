import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {TextField} from '../form/TextField';

export const NameField = ({onSubmitEditing}: {onSubmitEditing?: () => void}): ReactElement => (
  <TextField
    name="displayName"
    testID="display-name"
    label={t('account.field.displayName')}
    hint={t('account.details.nameHint')}
    autoComplete="name"
    autoCapitalize="words"
    onSubmitEditing={onSubmitEditing}
  />
);
