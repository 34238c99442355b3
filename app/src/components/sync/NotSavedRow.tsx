import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDialogs} from '../../context/DialogContext';
import {useRecord, useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t, tPlain} from '../../i18n';
import {newId} from '../../services';
import {wordProblem} from '../../services/explain';
import type {RefusedChange} from '../../types';
import {enteredIn, nameChange} from '../../utils/describeChange';
import {asNewRecord, fitsNewRecord} from '../../utils/notSaved';
import {Button} from '../controls/Button';
import {CopyButton} from '../controls/CopyButton';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';
import {Row} from '../layout/Row';
import {Entered} from './Entered';

/** The householder's name and what this user entered. The rest of the RV may no longer be theirs to see. */
export function NotSavedRow({refused}: {refused: RefusedChange}): ReactElement {
  const navigation = useNavigation();
  const {store} = useSession();
  const {confirm, showFailure} = useDialogs();
  const {change, problem, rvId, about} = refused;
  const record = useRecord(rvId ?? undefined);
  const alias = record?.rv.alias ?? about?.alias;
  const entered = enteredIn(change, useToday());
  const lines = entered.map(([label, value]) => tPlain('notSaved.line', {label, value}));

  async function dismiss(): Promise<void> {
    const sure = await confirm({
      title: t('notSaved.dismissTitle'),
      message: t('notSaved.dismissMessage'),
      action: t('notSaved.dismiss'),
      destructive: true,
    });
    if (sure) {
      await store.dismissRefused(change.changeId).catch(showFailure);
    }
  }

  async function saveAsNew(name: string): Promise<void> {
    const sure = await confirm({
      title: t('notSaved.asNewTitle', {alias: name}),
      message: t('notSaved.asNewMessage'),
      action: t('common.save'),
    });
    if (sure) {
      const siblings = store.getState().notSaved.filter(other => other.rvId === rvId);
      const salvage = asNewRecord(siblings, {alias: name, locationText: t('notSaved.noAddress')}, newId);
      await store.write(...salvage.edits);
      await Promise.all(salvage.used.map(used => store.dismissRefused(used.change.changeId)));
      navigation.navigate('RvDetail', {rvId: salvage.rvId});
    }
  }

  return (
    <Row testID="not-saved-row" label={nameChange(change)} value={alias}>
      <Text tone="error">{wordProblem(problem)}</Text>
      {lines.length > 0 && (
        <View style={styles.entered}>
          <View style={styles.values}>
            <Entered values={entered} />
          </View>
          <CopyButton label={t('notSaved.copy')} text={[alias, ...lines].filter(Boolean).join('\n')} />
        </View>
      )}
      <Cluster>
        {about?.own && !record && fitsNewRecord(change) && (
          <Button
            testID="save-as-new"
            kind="outline"
            grow
            title={t('notSaved.asNew')}
            onPress={() => saveAsNew(about.alias).catch(showFailure)}
          />
        )}
        <Button kind="outline" grow title={t('notSaved.dismiss')} onPress={dismiss} />
      </Cluster>
    </Row>
  );
}

const styles = StyleSheet.create({
  entered: {flexDirection: 'row', alignItems: 'center'},
  values: {flex: 1, gap: 2},
});
