import {dayOf, partnerRequest, type WallClock, plannedVisit} from '@rvt/rules';
import type {ReactElement} from 'react';
import {Text} from '../../components/display/Text';
import {DayField} from '../../components/form/DayField';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useForm} from '../../components/form/useForm';
import {Card} from '../../components/layout/Card';
import {RvGone} from '../../components/rv/RvGone';
import {useAccount, useRecord, useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useUndo} from '../../context/UndoContext';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {nameOf} from '../../utils/people';

interface Values {
  proposedAt: WallClock | null;
  message: string;
}

export function PartnerInviteScreen({navigation, route}: ScreenOf<'PartnerInvite'>): ReactElement {
  const {rvId, toId, requestId} = route.params;
  const {online} = useSession();
  const {report} = useUndo();
  const name = nameOf(useAccount(), toId);
  const record = useRecord(rvId);
  const today = useToday();
  const isPast = (when: WallClock | null): boolean => when !== null && dayOf(when) < today;
  const moved = record?.partnerRequests.find(({id}) => id === requestId);
  const planned = moved ? moved.proposedAt : record ? plannedVisit(record) : null;

  const toInput = ({proposedAt, message}: Values) => ({rvId, toId, proposedAt, message: message.trim() || null});
  const form = useForm<Values>({
    initialValues: {proposedAt: isPast(planned) ? null : planned, message: moved?.message ?? ''},
    schema: partnerRequest,
    toInput,
    validate: ({proposedAt}) =>
      isPast(proposedAt)
        ? {proposedAt: t('problem.in_the_past')}
        : moved && !proposedAt
          ? {proposedAt: t('transfer.partner.chooseDay')}
          : {},
    onSubmit: async values => {
      const invitation = toInput(values);
      const {proposedAt, message} = invitation;
      await (requestId && proposedAt
        ? online.moveInvitation(requestId, {proposedAt, message})
        : online.invitePartner(invitation));
      report(t('transfer.sent.request', {name}));
      navigation.goBack();
    },
  });
  if (!record) {
    return <RvGone />;
  }
  return (
    <FormScreen
      title={t(moved ? 'transfer.invitation.move' : 'transfer.partner.inviteTitle')}
      form={form}
      submitTitle={t('transfer.form.send', {count: 1})}
      online>
      <Card>
        <Text>{t(moved ? 'transfer.partner.moveIntro' : 'transfer.partner.inviteIntro', {name})}</Text>
        <DayField name="proposedAt" label={t('transfer.partner.when')} min={today} optional={!moved} withTime />
        <TextField
          name="message"
          label={t('transfer.partner.message')}
          hint={t('transfer.partner.messageHint', {name})}
          optional
          multiline
        />
      </Card>
    </FormScreen>
  );
}
