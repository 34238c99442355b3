import {useNavigation} from '@react-navigation/native';
import {isOpen, isRunningLoan} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {useArchive} from '../../hooks/useArchive';
import {useDelete} from '../../hooks/useDelete';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {Dialog} from '../dialog/Dialog';
import {Text} from '../display/Text';

/** The question stays in this dialog, because iOS cannot present one modal while another is closing. */
function Menu({record, onClose}: {record: RvRecord; onClose: () => void}): ReactElement {
  const {rv, transfers} = record;
  // What a pull brings behind this dialog has not been seen.
  const [seen] = useState(record);
  const navigation = useNavigation();
  const {archive, restore} = useArchive();
  const remove = useDelete();
  const [deleting, setDeleting] = useState(false);
  const archived = rv.status === 'archived';
  const open = transfers.find(isOpen);
  if (open) {
    return (
      <Dialog title={t('rv.detail.transferOpenTitle')} closeTitle={t('common.ok')} onClose={onClose}>
        <Text>{t(isRunningLoan(open) ? 'rv.detail.endLoanFirst' : 'rv.detail.cancelFirst')}</Text>
      </Dialog>
    );
  }
  const toggleArchived = (): void => {
    onClose();
    void (archived ? restore : archive)(rv);
  };
  const confirmed = (): void => {
    onClose();
    navigation.goBack();
    void remove('returnVisit', rv.id, t('door.undo.deleted', {name: rv.alias}), seen);
  };
  return (
    <Dialog title={deleting ? t('rv.detail.deleteTitle', {alias: rv.alias}) : rv.alias} onClose={onClose}>
      {deleting ? (
        <>
          <Text>{t('rv.detail.deleteMessage')}</Text>
          <Button testID="confirm" kind="danger" title={t('common.delete')} onPress={confirmed} />
        </>
      ) : (
        <>
          <Button
            kind="outline"
            icon={archived ? 'unarchive' : 'archive'}
            title={t(archived ? 'rv.detail.restore' : 'rv.detail.archive')}
            onPress={toggleArchived}
          />
          <Button kind="danger" icon="delete" title={t('common.delete')} onPress={() => setDeleting(true)} />
        </>
      )}
    </Dialog>
  );
}

/** Archive, restore and delete. During an open transfer it says what to do first. */
export function OwnerMenu({record}: {record: RvRecord}): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <>
      <IconButton testID="record-menu" icon="more-vert" label={t('door.record.more')} onPress={() => setShown(true)} />
      {shown && <Menu record={record} onClose={() => setShown(false)} />}
    </>
  );
}
