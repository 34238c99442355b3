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
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {nameOf} from '../../utils/people';

interface Values {
  proposedAt: WallClock | null;
  message: string;
}

export function PartnerInviteScreen({navigation, route}: ScreenOf<'PartnerInvite'>): ReactElement {
  const {rvId, toId} = route.params;
  const {online} = useSession();
  const name = nameOf(useAccount(), toId);
  const record = useRecord(rvId);
  const today = useToday();
  const isPast = (when: WallClock | null): boolean => when !== null && dayOf(when) < today;
  const planned = record ? plannedVisit(record) : null;

  const toInput = ({proposedAt, message}: Values) => ({rvId, toId, proposedAt, message: message.trim() || null});
  const form = useForm<Values>({
    initialValues: {proposedAt: isPast(planned) ? null : planned, message: ''},
    schema: partnerRequest,
    toInput,
    validate: ({proposedAt}) => (isPast(proposedAt) ? {proposedAt: t('transfer.partner.past')} : {}),
    onSubmit: async values => {
      await online.invitePartner(toInput(values));
      navigation.goBack();
    },
  });
  if (!record) {
    return <RvGone />;
  }
  return (
    <FormScreen title={t('transfer.partner.inviteTitle')} form={form} submitTitle={t('transfer.form.send')} online>
      <Card>
        <Text>{t('transfer.partner.inviteIntro', {name})}</Text>
        <DayField name="proposedAt" label={t('transfer.partner.when')} min={today} optional withTime />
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
