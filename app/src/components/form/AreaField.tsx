import {fold} from '@rvt/rules';
import {useField} from 'formik';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../context/SessionContext';
import {t} from '../../i18n';
import {compareNames} from '../../utils/words';
import {Choices} from '../controls/Choices';
import {TextField} from './TextField';

const MOST_OFFERED = 8;

/** An area, typed or picked from the group's list. Typing narrows the list. */
export function AreaField({name, label, hint}: {name: string; label: string; hint?: string}): ReactElement {
  const [{value}, , {setValue}] = useField<string>(name);
  const areas = [...(useAccount().group?.areas ?? [])].sort(compareNames);
  const typed = fold(value);
  const chosen = areas.find(area => fold(area) === typed);
  const first = areas.slice(0, MOST_OFFERED);
  const offered = chosen
    ? [...new Set([...first, chosen])]
    : areas.filter(area => fold(area).includes(typed)).slice(0, MOST_OFFERED);
  return (
    <View style={styles.field}>
      <TextField name={name} testID={name} label={label} hint={hint} optional autoCapitalize="words" />
      {offered.length > 0 && (
        <Choices
          label={t('rv.form.groupAreas')}
          options={offered.map(area => ({value: area, label: area}))}
          chosen={chosen ?? ''}
          onPress={area => void setValue(area === chosen ? '' : area)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 4, paddingBottom: 6},
});
