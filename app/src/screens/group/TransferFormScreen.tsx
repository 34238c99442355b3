import {addDays, LIMITS, TRANSFER_KINDS, transferRequest, type Day, type TransferKind} from '@rvt/rules';
import type {ReactElement} from 'react';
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
import {useAccount, useRecord, useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {isOverseer, nameOf, otherMembers} from '../../utils/people';

interface Values {
  toId: string;
  kind: TransferKind;
  endsAt: Day | null;
  reason: string;
}

/** The one that can be undone comes first. */
const BLANK: Values = {toId: '', kind: 'temporary', endsAt: null, reason: ''};

export function TransferFormScreen({navigation, route}: ScreenOf<'TransferForm'>): ReactElement {
  const {rvId} = route.params;
  const {online} = useSession();
  const account = useAccount();
  const rv = useRecord(rvId)?.rv;
  const today = useToday();
  const [min, max] = [addDays(today, 1), addDays(today, LIMITS.loanDays)];

  const toInput = ({toId, kind, endsAt, reason}: Values) => ({
    rvId,
    toId,
    kind,
    endsAt: kind === 'temporary' ? endsAt : null,
    reason: reason.trim() || null,
  });
  const form = useForm({
    initialValues: BLANK,
    schema: transferRequest,
    toInput,
    validate: ({toId, kind, endsAt}) => ({
      ...(toId === '' && {toId: t('transfer.form.chooseRecipient')}),
      ...(kind === 'temporary' &&
        (endsAt === null || endsAt < min || endsAt > max) && {
          endsAt: t('transfer.form.endsAtRange', {days: LIMITS.loanDays}),
        }),
    }),
    onSubmit: async values => {
      await online.proposeTransfer(toInput(values));
      navigation.goBack();
    },
  });
  if (!rv) {
    return <RvGone />;
  }

  const suggesting = rv.ownerId !== account.me.id;
  const title = t(suggesting ? 'transfer.form.suggestTitle' : 'transfer.title');
  const recipients = [...otherMembers(account), account.me]
    .filter(({id}) => id !== rv.ownerId)
    .map(({id}) => ({value: id, label: nameOf(account, id)}));
  if (recipients.length === 0) {
    return <NobodyToAsk title={title} />;
  }
  const words = {alias: rv.alias, owner: nameOf(account, rv.ownerId)};
  const {kind, toId} = form.values;
  const outcome = kind === 'permanent' && isOverseer(account) ? 'permanentOverseer' : kind;
  return (
    <FormScreen title={title} form={form} submitTitle={t('transfer.form.send')} online>
      <Card>
        <Text>{t(suggesting ? 'transfer.form.suggestIntro' : 'transfer.form.intro', words)}</Text>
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
          <Notice tone={kind === 'permanent' ? 'warning' : 'accent'} text={t(`transfer.form.outcome.${outcome}`)} />
        )}
      </Card>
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
