import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

/**
 * The fields that the user changed, so that a form left open never undoes a newer edit to another field.
 * Those in `together` are sent all or none.
 */
export function changedFields<Fields extends object>(
  before: Fields,
  after: Fields,
  together: (keyof Fields)[] = [],
): Partial<Fields> {
  const changed = (Object.keys(after) as (keyof Fields)[]).filter(name => !isEqual(before[name], after[name]));
  return pick(after, changed.some(name => together.includes(name)) ? [...changed, ...together] : changed);
}
