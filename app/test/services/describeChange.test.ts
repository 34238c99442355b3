import {ENTITY_NAMES, typedFields} from '@rvt/rules';
import {sampleFields} from '../../../server/test/support/samples';
import {enteredIn} from '../../src/utils/describeChange';

test('a change that was not saved shows its pin, language and best times beside its text', () => {
  const bestTimes = [{weekday: 6, startMin: 480, endMin: 720}];
  const fields = {alias: 'Rosa', notes: '', lat: 51.5075, lng: -0.1275, language: 'es', bestTimes};
  expect(enteredIn({entity: 'returnVisit', fields}, '2027-01-06').map(([, value]) => value)).toEqual([
    'Rosa',
    '51.50750, -0.12750',
    'Spanish',
    expect.stringMatching(/^Mornings: /),
  ]);
});

test.each(ENTITY_NAMES)('everything typed into a %s is shown, each under a label of its own', entity => {
  const fields = sampleFields(entity, 'update', 0, {partnerId: []});
  const entered = enteredIn({entity, fields}, '2027-01-06');
  expect(entered.map(([, value]) => value)).toEqual(
    expect.arrayContaining(typedFields(entity).map(({name}) => fields[name])),
  );
  const labels = entered.map(([label]) => label).filter(label => !label.includes('.field.'));
  expect(new Set(labels).size).toBe(entered.length);
});
