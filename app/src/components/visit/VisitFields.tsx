import {dayOf, OUTCOMES, owedVisit} from '@rvt/rules';
import {useFormikContext} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {nameOf, otherMembers} from '../../utils/people';
import {Checkbox} from '../controls/Checkbox';
import {MoreFields} from '../form/MoreFields';
import {SelectField} from '../form/SelectField';
import {TextField} from '../form/TextField';
import {Card} from '../layout/Card';
import {InterestField} from '../rv/InterestField';
import {StageField} from '../rv/StageField';
import {NextVisitField} from './NextVisitField';
import {standingAfter, topicStillPlanned, type VisitContext, type VisitValues} from './visitValues';

/** `current` may have left the group since the visit, and must still be on offer. */
function PartnerField({current}: {current: string}): ReactElement | null {
  const account = useAccount();
  const ids = new Set(['', ...otherMembers(account).map(member => member.id), current]);
  const options = [...ids].map(value => ({value, label: value ? nameOf(account, value) : t('rv.log.alone')}));
  return ids.size > 1 ? (
    <SelectField name="partnerId" label={t('rv.field.partnerId')} optional options={options} />
  ) : null;
}

function StudyFields({isNew}: {isNew: boolean}): ReactElement {
  const {values, initialValues, setValues, setFieldValue} = useFormikContext<VisitValues>();
  const before = initialValues.progressStage;
  const moved = values.progressStage === 'bible_study';
  const setStudy = (isStudy: boolean): void =>
    void setValues({...values, isStudy, ...(moved && !isStudy && {progressStage: before})});
  return (
    <>
      <Checkbox testID="is-study" label={t('door.log.study')} checked={values.isStudy} onChange={setStudy} />
      {isNew && values.isStudy && before !== 'bible_study' && (
        <Checkbox
          label={t('door.log.moveStage')}
          checked={moved}
          onChange={move => void setFieldValue('progressStage', move ? 'bible_study' : before)}
        />
      )}
    </>
  );
}

function NextTime({record, withTopic}: VisitContext & {withTopic: boolean}): ReactElement {
  const today = useToday();
  const {values, initialValues, setFieldValue} = useFormikContext<VisitValues>();
  const booked = owedVisit(record);
  const standing = standingAfter(record, values);
  // Met by chance in the morning, with the evening's appointment still to come.
  const isAhead = booked !== null && booked > values.visitedAt && dayOf(booked) >= today;
  const topic = topicStillPlanned(values, initialValues.topic);
  return (
    <Card>
      <NextVisitField
        value={values.nextVisitAt === '' ? standing : values.nextVisitAt}
        onChange={when => void setFieldValue('nextVisitAt', when)}
        from={values.visitedAt}
        booked={booked}
        keepable={standing !== null || isAhead}
      />
      {withTopic && (
        <TextField
          name="nextTopic"
          testID="next-topic"
          label={t('rv.field.nextTopic')}
          hint={topic ? t('door.log.stillPlanned', {topic}) : undefined}
        />
      )}
    </Card>
  );
}

/** Each outcome shows only what it needs, and whatever the user has already filled in. `children` lead the form. */
export function VisitFields({children, ...context}: VisitContext & {children: ReactNode}): ReactElement {
  const {record, visit, transfer} = context;
  const {values, initialValues} = useFormikContext<VisitValues>();
  const met = values.outcome === 'met';
  const answered = values.outcome !== 'not_home';
  const filled = (name: 'topic' | 'notes' | 'nextTopic' | 'interest' | 'progressStage'): boolean =>
    values[name] !== initialValues[name] || Boolean(visit && initialValues[name]);
  const notes = <TextField name="notes" testID="visit-notes" label={t('rv.field.notes')} multiline />;
  const notesInView = answered || Boolean(visit);
  return (
    <>
      <Card>
        {children}
        <SelectField
          name="outcome"
          label={t('rv.field.outcome')}
          options={OUTCOMES.map(value => ({value, label: t(`rv.outcome.${value}`)}))}
        />
        {(met || filled('topic')) && <TextField name="topic" testID="topic" label={t('rv.field.topic')} />}
        {notesInView && notes}
        {met && <StudyFields isNew={!visit} />}
        {visit && <PartnerField current={initialValues.partnerId} />}
      </Card>
      {!visit && (
        <>
          <NextTime record={record} withTopic={met || filled('nextTopic')} />
          {(answered || filled('interest')) && (
            <Card>
              <InterestField personName={record.rv.alias} />
            </Card>
          )}
          <MoreFields title={t('rv.form.more')} open={!notesInView && filled('notes')}>
            {!notesInView && notes}
            {(answered || filled('progressStage')) && <StageField />}
            {!transfer && <PartnerField current={initialValues.partnerId} />}
          </MoreFields>
        </>
      )}
    </>
  );
}
