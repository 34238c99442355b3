import {values, type Group, type PartnerRequest, type ReturnVisit, type Transfer, type User} from '@rvt/rules';
import type {FastifyReply} from 'fastify';
import Joi from 'joi';
import type {Query, Transaction} from '../database/transactions.ts';

interface Views {
  users: User;
  groups: Group;
  return_visits: ReturnVisit;
  transfers: Transfer;
  partner_requests: PartnerRequest;
}

export interface ById {
  Params: {id: string};
}
export const byId = Joi.object({id: values.uuid.required()});

/** One record in its wire shape. Without an id, the only one that the policies show: the caller, or their group. */
export async function readRecord<V extends keyof Views>(query: Query, view: V, id?: string): Promise<Views[V]> {
  const [found] = await query<{record: Views[V]}>(
    `SELECT to_json(r) AS record FROM app.wire_${view} r ${id ? 'WHERE id = $1' : ''}`,
    id ? [id] : [],
  );
  if (!found) {
    await query('SELECT app.refuse_unseen()');
  }
  return found!.record;
}

/** Calls a SQL function that writes, and answers with the record as it then stands. A function may return its id. */
export function callThenRead<V extends keyof Views>(
  asMember: Transaction,
  call: string,
  args: unknown[],
  view: V,
): Promise<Views[V]> {
  return asMember(async query => {
    const [written] = await query<{id: string}>(`SELECT ${call} AS id`, args);
    return readRecord(query, view, written?.id);
  });
}

/** Calls a SQL function that writes, and answers with 204. */
export async function callThenEnd(reply: FastifyReply, call: string, args?: unknown[]): Promise<FastifyReply> {
  await reply.request.asMember(query => query(`SELECT ${call}`, args));
  return reply.code(204).send();
}
