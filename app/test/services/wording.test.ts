import {check, FIELD_SCHEMAS, problem, PROBLEMS} from '@rvt/rules';
import {wordProblem} from '../../src/services/explain';

const names = Object.entries(PROBLEMS)
  .flatMap(([code, entry]) => (typeof entry === 'string' ? code : Object.keys(entry).map(key => `${code}.${key}`)))
  .map(name => name.replace(/_(one|other)$/, ''));

test.each([1, 15])('the catalogue words every refusal as the server does, without its message (count %i)', count => {
  const params = {label: '$t(common.ok) {{limit}}', limit: 5000, megabytes: 10, op: 'delete', code: '000000', count};
  for (const name of names) {
    const sent = JSON.parse(JSON.stringify(problem(name, {...params, label: 'alias'})));
    expect(sent.message).toMatch(/^[^{}_]+\.$/);
    expect(sent.message).not.toContain('undefined');
    expect(wordProblem({...sent, message: 'Not this.'})).toBe(sent.message);
  }
  expect(wordProblem(problem('invalid.required', params))).toBe('$t(common.ok) {{limit}} must be filled in.');
});

test.each([
  ['a later code', {code: 'moon_phase'}],
  ['a later reason', {code: 'forbidden', params: {reason: 'moon_phase'}}],
  ['a code that now has reasons', {code: 'limit_reached'}],
  ['a code that now has parameters', {code: 'out_of_range', field: 'endsAt'}],
  ['a name that every object has', {code: 'constructor'}],
])('%s keeps the words that it came with', (_, refusal) => {
  expect(wordProblem({...refusal, message: 'As sent, {{limit}}.'})).toBe('As sent, {{limit}}.');
});

test('beside its field, a problem does not name the field', () => {
  const {problems} = check(FIELD_SCHEMAS.returnVisit.create, {alias: 'x'.repeat(41), locationText: ' '}, true);
  expect(problems.map(each => wordProblem(each, true))).toEqual([
    'This is too long. It can hold up to 40 characters.',
    'Please fill this in.',
  ]);
  expect(wordProblem(problem('in_the_future', {field: 'visitedAt'}), true)).toBe(PROBLEMS.in_the_future);
});
