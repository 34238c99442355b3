/** One RV with its waiting changes laid over it. Thousands may wait after an import, so none is applied twice. */
import type {User} from '@rvt/rules';
import isEqual from 'lodash/isEqual';
import type {RvRecord} from '../../types';
import {applyToRecord} from './applyChange';
import type {Entry} from './outbox';

interface Parts {
  stored: RvRecord | undefined;
  waiting: readonly Entry[];
  me: User;
}

const madeFrom = new WeakMap<RvRecord, Parts>();

const continues = (parts: Parts, {stored, waiting, me}: Parts): boolean =>
  parts.stored === stored && isEqual(parts.me, me) && waiting.every((entry, index) => entry === parts.waiting[index]);

/** Goes on from `before` where only further changes have come. An equal result keeps the identity of `before`. */
export function overlaid(parts: Parts, before: RvRecord | undefined): RvRecord | undefined {
  const earlier = before && madeFrom.get(before);
  const [start, applied] = earlier && continues(parts, earlier) ? [before, earlier.waiting.length] : [parts.stored, 0];
  const after = parts.waiting
    .slice(applied)
    .reduce((last, {change}) => applyToRecord(last, change, parts.me, true), start);
  const record = isEqual(before, after) ? before : after;
  if (record) {
    madeFrom.set(record, parts);
  }
  return record;
}
