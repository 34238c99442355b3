import {
  areasChange,
  areasRequest,
  fold,
  groupRequest,
  joinRequest,
  LIMITS,
  MEMBER_ACTIONS,
  values,
  type AreasChange,
  type MemberAction,
} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import Joi from 'joi';
import {HttpError} from '../http/errors.ts';
import {callThenEnd, callThenRead, readRecord} from './records.ts';

const SUMMARIES: Record<MemberAction, string> = {
  approve: 'Let in someone who asked to join',
  decline: 'Turn down a request to join',
  remove: 'Remove a member, or turn down a request to join',
  promote: 'Appoint an overseer',
  demote: 'Stand an overseer down',
};

/** Areas match whatever their case or accents, so each keeps its first spelling. */
function distinctAreas(areas: string[]): string[] {
  const folded = areas.map(fold);
  return areas.filter((area, place) => folded.indexOf(fold(area)) === place).map(area => area.trim());
}

export async function groupRoutes(app: FastifyInstance): Promise<void> {
  app.post<{Body: {name: string}}>(
    '/groups',
    {schema: {summary: 'Create a group, as its admin', body: groupRequest}},
    async ({asMember, body}) => callThenRead(asMember, 'app.create_group($1)', [body.name], 'groups'),
  );

  app.post<{Body: {joinCode: string}}>(
    '/groups/join',
    {
      schema: {summary: 'Ask to join a group', body: joinRequest},
      config: {rateLimit: {max: 20, timeWindow: '15 minutes'}},
    },
    async ({asMember, body}) => callThenRead(asMember, 'app.join_group($1)', [body.joinCode], 'users'),
  );

  app.post('/groups/join-code', {schema: {summary: 'Replace the join code'}}, async ({asMember}) =>
    callThenRead(asMember, 'app.renew_join_code()', [], 'groups'),
  );

  app.put<{Body: {areas: string[]}}>(
    '/groups/areas',
    {schema: {summary: "Replace the group's list of areas", body: areasRequest}},
    async ({asMember, body}) => callThenRead(asMember, 'app.set_areas($1)', [distinctAreas(body.areas)], 'groups'),
  );

  app.patch<{Body: AreasChange}>(
    '/groups/areas',
    {schema: {summary: 'Add or remove areas, and leave the others', body: areasChange}},
    async ({asMember, body: {add = [], remove = []}}) =>
      asMember(async query => {
        await query('SELECT app.take_turn()');
        // Someone who is no overseer finds no list here, and is refused below.
        const [group] = await query<{areas: string[]}>(
          'SELECT areas::text[] FROM groups WHERE id = app.overseen_group()',
        );
        const removed = new Set(remove.map(fold));
        const areas = distinctAreas([...(group?.areas ?? []).filter(area => !removed.has(fold(area))), ...add]);
        if (areas.length > LIMITS.areasPerGroup) {
          throw new HttpError(409, 'limit_reached.areas', {limit: LIMITS.areasPerGroup});
        }
        await query('SELECT app.set_areas($1)', [areas.sort((a, b) => a.localeCompare(b))]);
        return readRecord(query, 'groups');
      }),
  );

  app.post<{Body: {successorId?: string | null}}>(
    '/groups/leave',
    {
      schema: {
        summary: 'Leave my group, or withdraw my request to join',
        body: Joi.object({successorId: values.uuid.allow(null)}),
      },
    },
    async ({body}, reply) => callThenEnd(reply, 'app.leave_group($1)', [body.successorId]),
  );

  for (const action of MEMBER_ACTIONS) {
    app.post<{Params: {userId: string}}>(
      `/groups/members/:userId/${action}`,
      {schema: {summary: SUMMARIES[action], params: Joi.object({userId: values.uuid.required()})}},
      async ({params}, reply) => callThenEnd(reply, 'app.act_on_member($1, $2)', [params.userId, action]),
    );
  }
}
