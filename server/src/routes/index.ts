import type {FastifyInstance} from 'fastify';
import {backupRoutes} from './backups.ts';
import {groupRoutes} from './groups.ts';
import {meRoutes} from './me.ts';
import {monthRoutes} from './months.ts';
import {newsRoutes} from './news.ts';
import {partnerRoutes} from './partners.ts';
import {pullRoutes} from './pull.ts';
import {restoreRoutes} from './restores.ts';
import {returnVisitRoutes} from './return-visits.ts';
import {syncRoutes} from './sync.ts';
import {transferRoutes} from './transfers.ts';

/** These routes check the shape of their input and nothing else. Who may do what is decided in SQL. */
export async function memberRoutes(app: FastifyInstance): Promise<void> {
  for (const routes of [
    pullRoutes,
    syncRoutes,
    returnVisitRoutes,
    groupRoutes,
    transferRoutes,
    partnerRoutes,
    newsRoutes,
    meRoutes,
    monthRoutes,
    backupRoutes,
    restoreRoutes,
  ]) {
    await app.register(routes);
  }
}
