import {userFields, type Fields} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useAccount, useSession} from '../../context/SessionContext';
import {useSignOut} from '../../hooks/useSignOut';
import {t} from '../../i18n';
import {changedFields} from '../../utils/changedFields';
import {pinAt} from '../../utils/pins';
import {spokenLanguage} from '../../utils/words';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {AreaField} from '../form/AreaField';
import {FormScreen} from '../form/FormScreen';
import {LanguagesField} from '../form/LanguagesField';
import {useForm} from '../form/useForm';
import {Card} from '../layout/Card';
import {PinField} from '../pin/PinField';
import {NameField} from './NameField';

type Values = Omit<Fields['user'], 'timeZone'>;

const tidy = (values: Values): Values => ({
  ...values,
  displayName: values.displayName.trim(),
  homeArea: values.homeArea.trim(),
});

interface Props {
  /** A first profile starts from the phone's language, and every field of it is sent. */
  first?: boolean;
  onSaved: () => void;
}

export function ProfileForm({first, onSaved}: Props): ReactElement {
  const {store} = useSession();
  const {id, displayName, homeArea, homeLat, homeLng, languages} = useAccount().me;
  const signOut = useSignOut({unlessEmpty: true});
  const form = useForm<Values>({
    initialValues: {
      displayName,
      homeArea,
      homeLat,
      homeLng,
      languages: first && languages.length === 0 ? [spokenLanguage()] : languages,
    },
    schema: userFields,
    toInput: tidy,
    onSubmit: async (values, initial) => {
      const fields = first ? tidy(values) : changedFields(tidy(initial), tidy(values), ['homeLat', 'homeLng']);
      await store.write({op: 'update', entity: 'user', id, fields, before: initial});
      onSaved();
    },
  });
  return (
    <FormScreen
      title={t(first ? 'account.details.setupTitle' : 'account.details.editTitle')}
      form={form}
      onBack={first ? signOut : undefined}
      submitTitle={first ? t('account.details.continue') : undefined}>
      <Card>
        <NameField />
        <AreaField name="homeArea" label={t('account.field.homeArea')} hint={t('account.details.areaHint')} />
        <LanguagesField name="languages" label={t('account.field.languages')} />
      </Card>
      <Card>
        <PinField
          label={t('common.form.optional', {label: t('account.field.pin')})}
          value={pinAt(form.values.homeLat, form.values.homeLng)}
          onChange={pin =>
            form.setValues(values => ({...values, homeLat: pin?.lat ?? null, homeLng: pin?.lng ?? null}))
          }
        />
        <Text variant="small" tone="secondary">
          {t('account.details.pinHint')}
        </Text>
      </Card>
      {first && <Button kind="plain" icon="logout" title={t('account.signOut.action')} onPress={signOut} />}
    </FormScreen>
  );
}
