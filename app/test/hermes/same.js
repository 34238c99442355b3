import isEqual from 'lodash/isEqual';

export function same(what, actual, expected) {
  if (!isEqual(actual, expected)) {
    throw new Error(`${what}: expected ${JSON.stringify(expected)}, but got ${JSON.stringify(actual)}`);
  }
}
