import {dayOf, onDay} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {Notice} from '../../components/display/Notice';
import {AreaField} from '../../components/form/AreaField';
import {FormScreen} from '../../components/form/FormScreen';
import {MoreFields} from '../../components/form/MoreFields';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {WeekField} from '../../components/form/WeekField';
import {Card} from '../../components/layout/Card';
import {PinField} from '../../components/pin/PinField';
import {InterestField} from '../../components/rv/InterestField';
import {NamesakeWarning} from '../../components/rv/NamesakeWarning';
import {RvGone} from '../../components/rv/RvGone';
import {StageField} from '../../components/rv/StageField';
import {useRvForm, withPin} from '../../components/rv/useRvForm';
import {NextVisitField} from '../../components/visit/NextVisitField';
import {useAccount} from '../../context/SessionContext';
import {useLastSeenRecord} from '../../hooks/useLastSeenRecord';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {languageOptions} from '../../utils/languages';
import {pinAt} from '../../utils/pins';

export function RvFormScreen({navigation, route}: ScreenOf<'RvForm'>): ReactElement {
  const {languages} = useAccount().me;
  const {record, gone} = useLastSeenRecord(route.params?.rvId);
  const form = useRvForm(record, rvId => navigation.popTo('RvDetail', {rvId}));
  const {values, initialValues} = form;
  // Once shown it stays, or clearing its text would take the field from under the cursor.
  const [showsNextTopic, setShowsNextTopic] = useState(false);
  if (!showsNextTopic && (record || values.nextVisitAt || values.nextTopic)) {
    setShowsNextTopic(true);
  }
  if (gone && !record) {
    return <RvGone />;
  }
  return (
    <FormScreen title={t(record ? 'rv.form.editTitle' : 'rv.form.newTitle')} form={form}>
      {gone && <Notice tone="warning" text={t('rv.form.gone')} />}
      <Card>
        <TextField name="alias" testID="alias" label={t('rv.field.alias')} autoCapitalize="words" />
        <TextField name="locationText" testID="location-text" label={t('rv.field.locationText')} multiline />
        {!record && <NamesakeWarning entered={values} />}
        <TextField name="contact" testID="contact" label={t('rv.field.contact')} optional inputMode="tel" />
        <InterestField personName={values.alias} />
      </Card>
      <Card>
        {!record && <TextField name="topic" testID="topic" label={t('rv.field.topic')} optional />}
        <TextField name="notes" testID="notes" label={t('rv.field.notes')} optional multiline />
        <NextVisitField
          value={values.nextVisitAt}
          onChange={when => void form.setFieldValue('nextVisitAt', when)}
          from={record ? onDay(dayOf(values.visitedAt), initialValues.nextVisitAt) : values.visitedAt}
          booked={initialValues.nextVisitAt}
        />
        {showsNextTopic && <TextField name="nextTopic" testID="next-topic" label={t('rv.field.nextTopic')} optional />}
      </Card>
      <MoreFields title={t('rv.form.more')} open={record !== undefined}>
        <AreaField name="area" label={t('rv.field.area')} />
        <PinField
          label={t('common.form.optional', {label: t('rv.field.pin')})}
          value={pinAt(values.lat, values.lng)}
          onChange={pin => form.setValues(latest => withPin(latest, pin))}
        />
        <SelectField
          name="language"
          label={t('rv.field.language')}
          options={languageOptions([initialValues.language, ...languages])}
        />
        <StageField />
        <WeekField name="bestTimes" label={t('rv.field.bestTimes')} optional />
      </MoreFields>
    </FormScreen>
  );
}
