import swagger from '@fastify/swagger';
import type {FastifyInstance} from 'fastify';
import Joi from 'joi';
import toJsonSchema from 'joi-to-json';
import {VERSION} from '../package-files.ts';

const text = {type: 'string'};
const RESPONSES = {
  '2xx': {description: 'Done. docs/api.md lists what each call returns.'},
  default: {
    description: 'Refused or failed.',
    type: 'object',
    properties: {
      error: {
        type: 'object',
        required: ['code', 'message'],
        properties: {code: text, message: text, field: text, params: {type: 'object'}},
      },
    },
  },
};

/** Describes every route that is registered after it, from the schemas that check that route's input. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Return Visit Tracker', version: VERSION},
      components: {securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}}},
      security: [{accessToken: []}],
    },
    transform: ({url, schema = {hide: true}}) => {
      const parts = Object.entries(schema).map(([part, value]) => [
        part,
        Joi.isSchema(value) ? toJsonSchema(value, 'open-api-3.1') : value,
      ]);
      return {url, schema: {...Object.fromEntries(parts), response: RESPONSES}};
    },
  });
  app.get('/openapi.json', {schema: {summary: 'This description', security: []}}, async () => app.swagger());
}
