import {useNavigation} from '@react-navigation/native';
import {isOpen, type Standing} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useAccount} from '../../context/SessionContext';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {isOverseer} from '../../utils/people';
import {Button} from '../controls/Button';
import {OnlineButton} from '../controls/OnlineButton';
import {Cluster} from '../layout/Cluster';
import {AskToDeleteButton} from '../overseer/AskToDeleteButton';

/** What this user may ask of others about an RV. An overseer who has it on loan has the rights of both. */
export function RvActions({record, standing}: {record: RvRecord; standing: Standing}): ReactElement {
  const {rv, transfers} = record;
  const {navigate} = useNavigation();
  const oversees = isOverseer(useAccount()) && standing !== 'owner';
  const tends = standing !== 'overseer';
  const archived = rv.status === 'archived';
  const params = {rvId: rv.id};
  return (
    <>
      {oversees && (
        <Button
          kind={tends ? 'outline' : 'primary'}
          icon="note-add"
          title={t('rv.detail.addNote')}
          onPress={() => navigate('NoteForm', params)}
        />
      )}
      {!archived && (
        <Cluster>
          {!transfers.some(isOpen) && (
            <OnlineButton
              grow
              kind="outline"
              icon="swap-horiz"
              title={t(tends ? 'rv.detail.transfer' : 'rv.detail.suggest')}
              onPress={() => navigate('TransferForm', params)}
            />
          )}
          {tends && (
            <OnlineButton
              grow
              kind="outline"
              icon="person-search"
              title={t('rv.detail.findPartner')}
              onPress={() => navigate('PartnerFinder', params)}
            />
          )}
        </Cluster>
      )}
      {oversees && <AskToDeleteButton record={record} />}
    </>
  );
}
