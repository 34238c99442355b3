import {PAGE_LIMITS, RANGES, values, type Instant} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import Joi from 'joi';
import {firstPage, nextPage, wholePull, type PageRequest} from '../sync/pull.ts';

const JSON_TYPE = 'application/json; charset=utf-8';

const room = Joi.number().integer().min(1).max(PAGE_LIMITS.room);

const pullOptions = Joi.object({
  since: values.instant,
  room: room.prefs({convert: true}).description('Ends the reply after so many bytes, and names the rest in `more`.'),
});

const pageRequest = Joi.object({
  ids: Joi.array().items(values.uuid).max(PAGE_LIMITS.ids).required(),
  room: room.required(),
  resume: Joi.string()
    .pattern(/^[1-5]:[\da-f-]{36}$/)
    .allow(null),
});

const repairRequest = Joi.object({
  checksums: Joi.array().items(Joi.number().integer()).length(RANGES).required(),
});

export async function pullRoutes(app: FastifyInstance): Promise<void> {
  app.get<{Querystring: {since?: Instant; room?: number}}>(
    '/sync',
    {schema: {summary: 'What I may see, or what has changed of it', querystring: pullOptions}},
    async ({asMember, query}, reply) => {
      const {since, room: bytes} = query;
      const pull = await (bytes ? firstPage(asMember, {since, room: bytes}) : wholePull(asMember, since));
      return reply.type(JSON_TYPE).send(pull);
    },
  );

  app.post<{Body: PageRequest}>(
    '/sync/page',
    {schema: {summary: 'The named return visits, as far as they fit', body: pageRequest}},
    async ({asMember, body}, reply) => reply.type(JSON_TYPE).send(await nextPage(asMember, body)),
  );

  app.post<{Body: {checksums: number[]}}>(
    '/sync/repair',
    {schema: {summary: 'What I may see in the ranges of ids whose checksums differ', body: repairRequest}},
    async ({asMember, body: {checksums}}, reply) =>
      reply.type(JSON_TYPE).send(await firstPage(asMember, {checksums, room: 0})),
  );
}
