import type {DeviceOrder} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import Joi from 'joi';
import type {Transactions} from '../database/transactions.ts';
import {HttpError} from '../http/errors.ts';
import {byId, type ById} from '../routes/records.ts';
import {isToErase, listDevices, noteErased, signOutDevice} from './devices.ts';
import {openToAll} from './parts.ts';

type Parts = {database: Transactions};
type ByKey = {Body: {deviceKey: string}};

const byKey = Joi.object({deviceKey: Joi.string().required()});

/** For a device whose session has ended. */
export async function deviceOrderRoutes(app: FastifyInstance, {database}: Parts): Promise<void> {
  app.post<ByKey>(
    '/auth/device',
    openToAll('Whether this device is to erase the account', byKey),
    async ({body}): Promise<DeviceOrder> => ({
      order: (await isToErase(database.lookUp, body.deviceKey)) ? 'erase' : 'none',
    }),
  );

  app.post<ByKey>('/auth/device/erased', openToAll('Say that it has done so', byKey), async ({body}, reply) => {
    await noteErased(database.lookUp, body.deviceKey);
    return reply.code(204).send();
  });
}

export async function deviceRoutes(app: FastifyInstance, {database}: Parts): Promise<void> {
  app.get('/me/devices', {schema: {summary: 'My devices'}}, async ({sessionId, userId}) => ({
    devices: await listDevices(database.lookUp, {id: sessionId, userId}),
  }));

  app.delete<ById & {Querystring: {erase?: string}}>(
    '/me/devices/:id',
    {
      schema: {
        summary: 'Sign one of my devices out, or erase it',
        params: byId,
        querystring: Joi.object({erase: Joi.string().valid('true', 'false')}),
      },
    },
    async ({params: {id}, query, userId}, reply) => {
      if (!(await signOutDevice(database.lookUp, {id, userId}, query.erase === 'true'))) {
        throw new HttpError(404, 'not_found.record');
      }
      return reply.code(204).send();
    },
  );
}
