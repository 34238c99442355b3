import {randomUUID} from 'node:crypto';

export const secondsAgo = (seconds: number): string => new Date(Date.now() - seconds * 1000).toISOString();

export const change = (op: string, entity: string, id: string = randomUUID(), fields = {}, more = {}) => ({
  changeId: randomUUID(),
  op,
  entity,
  id,
  fields,
  updatedAt: secondsAgo(0),
  ...more,
});
