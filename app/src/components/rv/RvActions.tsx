import {useNavigation} from '@react-navigation/native';
import {isOpen, type Standing} from '@rvt/rules';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {Button} from '../Button';
import {Cluster} from '../Cluster';
import {OnlineButton} from '../OnlineButton';

/** What this user may do next with an RV. Those that involve other members appear only in a group. */
export function RvActions({record, standing}: {record: RvRecord; standing: Standing}): ReactElement {
  const {navigate} = useNavigation();
  const {rv, transfers} = record;
  const params = {rvId: rv.id};
  const shared = rv.groupId !== null && rv.status !== 'archived';
  const transferable = shared && !transfers.some(isOpen);
  const toTransfer = (): void => navigate('TransferForm', params);
  if (standing === 'overseer') {
    return (
      <>
        <Button icon="note-add" title={t('rv.detail.addNote')} onPress={() => navigate('NoteForm', params)} />
        {transferable && (
          <OnlineButton kind="outline" icon="swap-horiz" title={t('rv.detail.suggest')} onPress={toTransfer} />
        )}
      </>
    );
  }
  return (
    <>
      <Button
        testID="log-visit"
        icon="edit-calendar"
        title={t('rv.log.title')}
        onPress={() => navigate('LogVisit', params)}
      />
      {shared && (
        <Cluster>
          {transferable && standing === 'owner' && (
            <OnlineButton grow kind="outline" icon="swap-horiz" title={t('rv.detail.transfer')} onPress={toTransfer} />
          )}
          <OnlineButton
            grow
            kind="outline"
            icon="person-search"
            title={t('rv.detail.findPartner')}
            onPress={() => navigate('PartnerFinder', params)}
          />
        </Cluster>
      )}
    </>
  );
}
