import {FIELD_SCHEMAS, fingerprintOf, TEXT_LIMITS, typedFields} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {nameCrossing} from '../../components/crossing/CrossingRow';
import {Notice} from '../../components/display/Notice';
import {FormScreen} from '../../components/form/FormScreen';
import {StrandedDraft} from '../../components/form/StrandedDraft';
import {TextField} from '../../components/form/TextField';
import {useForm} from '../../components/form/useForm';
import {Card} from '../../components/layout/Card';
import {Screen} from '../../components/layout/Screen';
import {useAccount, useRecord, useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {crossingsIn, crossingsOn, mergeTexts, settling, standingText, type Crossing} from '../../utils/crossings';
import {mergeNotes} from '../../utils/mergeNotes';

function MergeForm({crossing, onSaved}: {crossing: Crossing; onSaved: () => void}): ReactElement {
  const {store} = useSession();
  const {entity, kept} = crossing;
  const {field} = kept;
  const multiline = typedFields(entity).find(({name}) => name === field)?.limit === TEXT_LIMITS.notes;
  const standing = standingText(crossing);
  const form = useForm({
    initialValues: {[field]: multiline ? mergeNotes(standing, kept.text) : mergeTexts(standing, kept.text, ' / ')},
    schema: FIELD_SCHEMAS[entity].update!,
    toInput: values => ({[field]: values[field]!.trim()}),
    onSubmit: async values => {
      await store.write(settling(crossing, values[field]!.trim()));
      onSaved();
    },
  });
  return (
    <FormScreen title={t('crossing.merge')} form={form}>
      <Card>
        <TextField
          testID="merged"
          name={field}
          label={nameCrossing(crossing, useToday())}
          hint={t('crossing.mergeHint')}
          multiline={multiline}
          style={multiline && styles.tall}
        />
      </Card>
    </FormScreen>
  );
}

export function MergeTextScreen({navigation, route}: ScreenOf<'MergeText'>): ReactElement {
  const {me} = useAccount();
  const record = useRecord(route.params.rvId);
  // Found once: what the user merges is what the form began with, whatever is pulled meanwhile.
  const [crossing] = useState(() =>
    (record ? crossingsIn(record) : crossingsOn('user', me)).find(
      ({row, kept}) => fingerprintOf(row.id, kept.field, kept.text) === route.params.fingerprint,
    ),
  );
  return crossing ? (
    <MergeForm crossing={crossing} onSaved={navigation.goBack} />
  ) : (
    <Screen title={t('crossing.merge')}>
      <Notice text={t('crossing.gone')} />
      <StrandedDraft />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tall: {minHeight: 240},
});
