import {DEFAULT_INTEREST, formatPin, returnVisitFields, type Fields, type Pin, type ReturnVisit} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {Notice} from '../../components/display/Notice';
import {AreaField} from '../../components/form/AreaField';
import {DayField} from '../../components/form/DayField';
import {FormScreen} from '../../components/form/FormScreen';
import {MoreFields} from '../../components/form/MoreFields';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {useForm} from '../../components/form/useForm';
import {WeekField} from '../../components/form/WeekField';
import {Card} from '../../components/layout/Card';
import {PinField} from '../../components/pin/PinField';
import {InterestField} from '../../components/rv/InterestField';
import {RvGone} from '../../components/rv/RvGone';
import {StageField} from '../../components/rv/StageField';
import {useAccount, useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useLastSeenRecord} from '../../hooks/useLastSeenRecord';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {newId} from '../../services';
import {deviceLanguage} from '../../services/platform/locale';
import {changedFields} from '../../utils/changedFields';
import {languageOptions} from '../../utils/languages';
import {pinAt} from '../../utils/pins';

const valuesOf = (rv: Partial<ReturnVisit>, usualLanguage: string) => ({
  alias: rv.alias ?? '',
  locationText: rv.locationText ?? '',
  area: rv.area ?? '',
  lat: rv.lat ?? null,
  lng: rv.lng ?? null,
  contact: rv.contact ?? '',
  language: rv.language ?? usualLanguage,
  bestTimes: rv.bestTimes ?? [],
  interest: rv.interest ?? DEFAULT_INTEREST,
  progressStage: rv.progressStage ?? 'initial',
  notes: rv.notes ?? '',
  nextVisitAt: rv.nextVisitAt ?? null,
});

type Values = ReturnType<typeof valuesOf>;

const fieldsOf = (values: Values): Pick<Fields['returnVisit'], keyof Values> => ({
  ...values,
  alias: values.alias.trim(),
  locationText: values.locationText.trim(),
  area: values.area.trim() || null,
  contact: values.contact.trim() || null,
  notes: values.notes.trim(),
});

const describePin = (pin: Pin | null): string => (pin ? t('rv.form.nearPin', {pin: formatPin(pin)}) : '');

/** A house may have no address, so a pin fills in the location until the user writes one. */
function withPin(values: Values, pin: Pin | null): Values {
  const unwritten = ['', describePin(pinAt(values.lat, values.lng))].includes(values.locationText.trim());
  const locationText = unwritten ? describePin(pin) : values.locationText;
  return {...values, locationText, lat: pin?.lat ?? null, lng: pin?.lng ?? null};
}

export function RvFormScreen({navigation, route}: ScreenOf<'RvForm'>): ReactElement {
  const {store} = useSession();
  const {languages} = useAccount().me;
  const today = useToday();
  const {record, gone} = useLastSeenRecord(route.params?.rvId);
  // Drawn once, so that saving twice makes one record.
  const [id] = useState(() => route.params?.rvId ?? newId());
  const form = useForm<Values>({
    initialValues: valuesOf(record?.rv ?? {}, languages[0] ?? deviceLanguage()),
    schema: returnVisitFields,
    toInput: fieldsOf,
    onSubmit: async (values, initial) => {
      const fields = record ? changedFields(fieldsOf(initial), fieldsOf(values), ['lat', 'lng']) : fieldsOf(values);
      await store.write({op: record ? 'update' : 'create', entity: 'returnVisit', id, fields});
      navigation.popTo('RvDetail', {rvId: id});
    },
  });
  if (gone && !record) {
    return <RvGone />;
  }
  const {alias, lat, lng} = form.values;
  return (
    <FormScreen title={t(record ? 'rv.form.editTitle' : 'rv.form.newTitle')} form={form}>
      {gone && <Notice tone="warning" text={t('rv.form.gone')} />}
      <Card>
        <TextField name="alias" testID="alias" label={t('rv.field.alias')} autoCapitalize="words" />
        <TextField
          name="locationText"
          testID="location-text"
          label={t('rv.field.locationText')}
          hint={t('rv.form.locationHint')}
          multiline
        />
        <InterestField personName={alias} />
        <TextField name="notes" testID="notes" label={t('rv.field.notes')} optional multiline />
      </Card>
      <MoreFields title={t('rv.form.more')} open={record !== undefined}>
        <DayField name="nextVisitAt" label={t('rv.field.nextVisitAt')} optional withTime min={today} />
        <AreaField name="area" label={t('rv.field.area')} />
        <PinField
          label={t('common.form.optional', {label: t('rv.field.pin')})}
          value={pinAt(lat, lng)}
          onChange={pin => form.setValues(values => withPin(values, pin))}
        />
        <TextField name="contact" testID="contact" label={t('rv.field.contact')} optional inputMode="tel" />
        <SelectField
          name="language"
          label={t('rv.field.language')}
          options={languageOptions([form.initialValues.language, ...languages])}
        />
        <StageField />
        <WeekField name="bestTimes" label={t('rv.field.bestTimes')} optional />
      </MoreFields>
    </FormScreen>
  );
}
