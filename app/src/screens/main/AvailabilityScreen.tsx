import {isSameRange, timeRanges, type AvailabilitySlot, type TimeRange} from '@rvt/rules';
import differenceWith from 'lodash/differenceWith';
import type {ReactElement} from 'react';
import {FormScreen} from '../../components/form/FormScreen';
import {useForm} from '../../components/form/useForm';
import {WeekField} from '../../components/form/WeekField';
import {Card} from '../../components/layout/Card';
import {useAccount, useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {newId} from '../../services';
import type {Edit} from '../../types';

const entity = 'availabilitySlot';

/** Only what the user ticked or unticked, so a slot that another phone has changed meanwhile stays as it is. */
function editsFor(before: TimeRange[], after: TimeRange[], slots: AvailabilitySlot[]): Edit[] {
  const unticked = differenceWith(before, after, isSameRange);
  return [
    ...slots
      .filter(slot => unticked.some(range => isSameRange(range, slot)))
      .map(({id}): Edit => ({op: 'delete', entity, id, fields: {}})),
    ...differenceWith(after, [...before, ...slots], isSameRange).map((fields): Edit => ({
      op: 'create',
      entity,
      id: newId(),
      fields,
    })),
  ];
}

export function AvailabilityScreen({navigation}: ScreenOf<'Availability'>): ReactElement {
  const {store} = useSession();
  const slots = useAccount().availabilitySlots;
  const form = useForm({
    initialValues: {times: slots.map(({weekday, startMin, endMin}) => ({weekday, startMin, endMin}))},
    schema: timeRanges,
    toInput: ({times}) => times,
    onSubmit: async ({times}, initial) => {
      await store.write(...editsFor(initial.times, times, slots));
      navigation.popTo('Tabs');
    },
  });
  return (
    <FormScreen title={t('account.profile.availability')} form={form}>
      <Card>
        <WeekField name="times" label={t('account.availability.label')} hint={t('account.availability.hint')} />
      </Card>
    </FormScreen>
  );
}
