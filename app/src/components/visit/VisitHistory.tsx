import {useNavigation} from '@react-navigation/native';
import type {Visit} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useDelete} from '../../hooks/useDelete';
import {t} from '../../i18n';
import type {Account, Marked, RvRecord} from '../../types';
import {formatDay, formatDayAndTime} from '../../utils/dates';
import {nameOf} from '../../utils/people';
import {dotted} from '../../utils/words';
import {Button} from '../controls/Button';
import {ShowMore} from '../controls/ShowMore';
import {Dialog} from '../dialog/Dialog';
import {Badge} from '../display/Badge';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {PendingMark} from '../sync/PendingMark';
import {BestTimeOffer} from './BestTimeOffer';

const headline = ({outcome, topic}: Visit): string => dotted(t(`rv.outcome.${outcome}`), topic);

/** Who called, unless that was the user alone. */
function callers({publisherId, claimantId, partnerId}: Visit, account: Account): string | null {
  if (publisherId === null && claimantId !== null) {
    return t('restore.nobody');
  }
  const names = {name: nameOf(account, publisherId), partner: nameOf(account, partnerId)};
  if (publisherId === account.me.id) {
    return partnerId === null ? null : t('rv.history.with', names);
  }
  if (partnerId === null) {
    return t('rv.history.by', names);
  }
  return t(partnerId === account.me.id ? 'rv.history.withYou' : 'rv.history.together', names);
}

function VisitRow({visit, onPress}: {visit: Marked<Visit>; onPress?: () => void}): ReactElement {
  const when = formatDayAndTime(visit.visitedAt, useToday());
  const who = callers(visit, useAccount());
  return (
    <Row testID="visit" label={headline(visit)} onPress={onPress}>
      <Text variant="small" tone="secondary">
        {dotted(when, who)}
      </Text>
      {visit.notes ? <Text tone="secondary">{visit.notes}</Text> : null}
      {visit.isStudy && <Badge tone="success" text={t('common.stage.bible_study')} />}
      {visit.isIntroduction && <Badge tone="accent" text={t('rv.history.introduction')} />}
      {visit.pending && <PendingMark />}
    </Row>
  );
}

function VisitMenu({visit, onClose}: {visit: Visit; onClose: () => void}): ReactElement {
  const navigation = useNavigation();
  const deleteRow = useDelete();
  const [deleting, setDeleting] = useState(false);
  const day = formatDay(visit.visitedAt, useToday());
  const correct = (): void => {
    onClose();
    navigation.navigate('LogVisit', {rvId: visit.rvId, visitId: visit.id});
  };
  const remove = (): void => {
    onClose();
    void deleteRow('visit', visit.id, t('door.undo.visitDeleted'), visit);
  };
  // The question stays in this dialog, because iOS cannot present one modal while another is closing.
  return (
    <Dialog title={deleting ? t('rv.history.deleteTitle') : day} onClose={onClose}>
      <Text>{deleting ? t('rv.history.deleteMessage', {day}) : headline(visit)}</Text>
      {!deleting && <Button icon="edit" title={t('rv.history.correct')} onPress={correct} />}
      {deleting && <Button testID="confirm" kind="danger" title={t('common.delete')} onPress={remove} />}
      {!deleting && (
        <Button kind="danger" icon="delete" title={t('rv.history.delete')} onPress={() => setDeleting(true)} />
      )}
    </Dialog>
  );
}

/** An author can correct or delete their own visit for as long as they look after the RV. */
export function VisitHistory({record, editable}: {record: RvRecord; editable: boolean}): ReactElement {
  const {me} = useAccount();
  const [chosen, setChosen] = useState<Visit>();
  return (
    <Card icon="history" title={t('rv.history.title')}>
      {record.visits.length === 0 && <Text tone="secondary">{t('rv.history.none')}</Text>}
      {editable && <BestTimeOffer record={record} />}
      <ShowMore items={record.visits}>
        {visit => (
          <VisitRow
            key={visit.id}
            visit={visit}
            onPress={editable && visit.publisherId === me.id ? () => setChosen(visit) : undefined}
          />
        )}
      </ShowMore>
      {chosen && <VisitMenu visit={chosen} onClose={() => setChosen(undefined)} />}
    </Card>
  );
}
