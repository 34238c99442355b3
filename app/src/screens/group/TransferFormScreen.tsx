import {addDays, LIMITS, TRANSFER_KINDS, transfersRequest, type Day, type TransferKind} from '@rvt/rules';
import sortBy from 'lodash/sortBy';
import {useMemo, useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Notice} from '../../components/display/Notice';
import {Text} from '../../components/display/Text';
import {ChoiceField} from '../../components/form/ChoiceField';
import {DayField} from '../../components/form/DayField';
import {Field} from '../../components/form/Field';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useForm} from '../../components/form/useForm';
import {MemberChoice} from '../../components/group/MemberChoice';
import {NobodyToAsk} from '../../components/group/NobodyToAsk';
import {Card} from '../../components/layout/Card';
import {RvGone} from '../../components/rv/RvGone';
import {RvChoice} from '../../components/transfer/RvChoice';
import {useAccount, useSession, useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useUndo} from '../../context/UndoContext';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {isOverseer, nameOf, otherMembers} from '../../utils/people';
import {isTransferable} from '../../utils/transfers';
import {compareNames} from '../../utils/words';

interface Values {
  toId: string;
  kind: TransferKind;
  endsAt: Day | null;
  rvIds: string[];
  reason: string;
}

/** The one that can be undone comes first. */
const BLANK: Values = {toId: '', kind: 'temporary', endsAt: null, rvIds: [], reason: ''};

export function TransferFormScreen({navigation, route: {params}}: ScreenOf<'TransferForm'>): ReactElement {
  const {rvId} = params;
  const {online} = useSession();
  const account = useAccount();
  const records = useSnapshot(snapshot => snapshot.records);
  const today = useToday();
  const {report} = useUndo();
  const ownerId = (rvId ? records.get(rvId)?.rv.ownerId : params.ownerId) ?? null;
  const suggesting = ownerId !== account.me.id;
  const [choosing, setChoosing] = useState(!rvId);
  const [min, max] = [addDays(today, 1), addDays(today, LIMITS.loanDays)];

  const toInput = ({toId, kind, endsAt, rvIds, reason}: Values) => ({
    toId,
    kind,
    endsAt: kind === 'temporary' ? endsAt : null,
    rvIds: rvIds.filter(id => records.has(id)),
    reason: reason.trim() || null,
  });
  const form = useForm({
    initialValues: {...BLANK, rvIds: rvId ? [rvId] : []},
    schema: transfersRequest,
    toInput,
    validate: values => {
      const {toId, kind, endsAt, rvIds} = toInput(values);
      return {
        ...(toId === '' && {toId: t('transfer.form.chooseRecipient')}),
        ...(kind === 'temporary' &&
          (endsAt === null || endsAt < min || endsAt > max) && {
            endsAt: t('transfer.form.endsAtRange', {days: LIMITS.loanDays}),
          }),
        ...(rvIds.length === 0 && {rvIds: t('transfer.form.chooseSome')}),
        ...(rvIds.length > LIMITS.transfersAtOnce && {
          rvIds: t('transfer.form.tooMany', {limit: LIMITS.transfersAtOnce}),
        }),
      };
    },
    onSubmit: async values => {
      const proposal = toInput(values);
      await online.proposeTransfers(proposal);
      report(t('transfer.sent.request', {name: nameOf(account, suggesting ? ownerId : proposal.toId)}));
      if (rvId && proposal.rvIds.length === 1) {
        navigation.goBack();
      } else {
        navigation.popTo('Tabs', {screen: 'Inbox'});
      }
    },
  });
  const {kind, toId, rvIds} = form.values;

  const sorted = useMemo(() => {
    const owned = [...records.values()].filter(({rv}) => rv.ownerId === ownerId);
    return sortBy(
      owned.sort((a, b) => compareNames(a.rv.alias, b.rv.alias)),
      ({rv}) => rv.id !== rvId,
    );
  }, [records, ownerId, rvId]);
  if (!ownerId) {
    return <RvGone />;
  }

  const title = t(suggesting ? 'transfer.form.suggestTitle' : 'transfer.title');
  const recipients = [...otherMembers(account), account.me]
    .filter(({id}) => id !== ownerId)
    .map(({id}) => ({value: id, label: nameOf(account, id)}));
  if (recipients.length === 0) {
    return <NobodyToAsk title={title} />;
  }
  // One that another phone has taken meanwhile stays in the list for as long as it is ticked.
  const offered = sorted.filter(record => isTransferable(record, ownerId, today) || rvIds.includes(record.rv.id));
  const count = toInput(form.values).rvIds.length;
  const words = {alias: offered[0]?.rv.alias ?? '', owner: nameOf(account, ownerId)};
  const outcome = kind === 'permanent' && isOverseer(account) ? 'permanentOverseer' : kind;
  return (
    <FormScreen title={title} form={form} submitTitle={t('transfer.form.send', {count: count || 1})} online>
      <Card>
        <Text>
          {t(`transfer.form.${suggesting ? 'suggestIntro' : 'intro'}.${choosing ? 'several' : 'single'}`, words)}
        </Text>
        <Field name="toId" label={t('transfer.form.to')}>
          <MemberChoice
            label={t('transfer.form.to')}
            options={recipients}
            value={toId}
            onChange={id => void form.setFieldValue('toId', id)}
          />
        </Field>
      </Card>
      <Card>
        <ChoiceField
          name="kind"
          label={t('transfer.form.kind')}
          options={TRANSFER_KINDS.map(value => ({value, label: t(`transfer.form.${value}`)}))}
        />
        {kind === 'temporary' && <DayField name="endsAt" label={t('transfer.form.endsAt')} min={min} max={max} />}
        {!suggesting && (
          <Notice
            tone={kind === 'permanent' ? 'warning' : 'accent'}
            text={t(`transfer.form.outcome.${outcome}`, {count: choosing ? offered.length : 1})}
          />
        )}
      </Card>
      {choosing && (
        <Card>
          <Field name="rvIds" label={t('transfer.form.which')}>
            <RvChoice records={offered} chosen={rvIds} onChange={ids => void form.setFieldValue('rvIds', ids)} />
          </Field>
        </Card>
      )}
      {!choosing && offered.length > 1 && (
        <Button
          kind="outline"
          icon="playlist-add"
          title={t('transfer.form.addMore')}
          onPress={() => setChoosing(true)}
        />
      )}
      <Card>
        <TextField
          name="reason"
          label={t('transfer.form.reason')}
          hint={t(suggesting ? 'transfer.form.suggestReasonHint' : 'transfer.form.reasonHint', words)}
          optional
          multiline
        />
      </Card>
    </FormScreen>
  );
}
