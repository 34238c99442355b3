import {areasRequest, fold, LIMITS} from '@rvt/rules';
import type {ReactElement} from 'react';
import {OnlineButton} from '../../components/controls/OnlineButton';
import {Text} from '../../components/display/Text';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useForm} from '../../components/form/useForm';
import {Card} from '../../components/layout/Card';
import {Cluster} from '../../components/layout/Cluster';
import {useAccount, useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {GAP, themedStyles} from '../../theme';
import {compareNames} from '../../utils/words';

function ListedAreas({listed}: {listed: readonly string[]}): ReactElement | null {
  const styles = useStyles();
  const {online} = useSession();
  return listed.length === 0 ? null : (
    <Card icon="map" title={t('overseer.areas.listed', {count: listed.length})}>
      {[...listed].sort(compareNames).map(area => (
        <Cluster key={area} testID="area" style={styles.area}>
          <Text>{area}</Text>
          <OnlineButton
            kind="outline"
            title={t('overseer.areas.remove')}
            label={t('overseer.areas.removeName', {area})}
            onPress={() => online.changeAreas({remove: [area]})}
          />
        </Cluster>
      ))}
    </Card>
  );
}

export function AreasScreen(): ReactElement {
  const {online} = useSession();
  const listed = useAccount().group?.areas ?? [];

  const form = useForm({
    initialValues: {areas: ''},
    schema: areasRequest,
    toInput: ({areas}) => ({areas: [areas.trim()]}),
    validate: ({areas}) => {
      const area = listed.find(other => fold(other) === fold(areas));
      if (area !== undefined) {
        return {areas: t('overseer.areas.duplicate', {area})};
      }
      return listed.length < LIMITS.areasPerGroup
        ? {}
        : {areas: t('overseer.areas.full', {limit: LIMITS.areasPerGroup})};
    },
    onSubmit: async ({areas}): Promise<void> => {
      await online.changeAreas({add: [areas.trim()]});
      // The next area may be half typed by now.
      await form.setValues(latest => (latest.areas === areas ? form.initialValues : latest), false);
      await form.setTouched({}, false);
    },
  });
  return (
    <FormScreen
      title={t('overseer.areas.title')}
      form={form}
      submitTitle={t('overseer.areas.add')}
      online
      list={<ListedAreas listed={listed} />}>
      <Card>
        <TextField
          name="areas"
          label={t('overseer.areas.name')}
          hint={t('overseer.areas.intro')}
          onSubmitEditing={form.submitForm}
        />
      </Card>
    </FormScreen>
  );
}

const useStyles = themedStyles(colors => ({
  area: {justifyContent: 'space-between', padding: 6, paddingStart: GAP, borderRadius: 8, backgroundColor: colors.row},
}));
