/**
 * Refuses writes for which the disk or the account has no room. The whole request gets 507, and no change a verdict,
 * so phones keep their queues.
 */
import {LIMITS, type Change} from '@rvt/rules';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Database} from '../database/database.ts';
import {MEGABYTE} from '../database/disk.ts';
import {roomInLog, trimLog} from '../database/wal.ts';
import {HttpError} from '../http/errors.ts';
import type {Log} from '../log.ts';
import {createAllowances, storedBytes, type Growth} from './allowance.ts';

/** All other writes end or replace something, and go on for as long as anything can be written. */
const ADDING = /^POST \/(sync|groups|transfers(\/batch)?|partner-requests(\/:id\/move)?)$|\/groups\/areas$/;
const READING = /^(GET|HEAD|OPTIONS) |^POST \/sync\/(page|repair)$/;

/** More than the sum in schema/features/room.sql counts for one record and its receipt. */
const BYTES_PER_RECORD = 1200;
/** A record is written to its table, its indexes and the log. */
const COPIES_ON_DISK = 3;
const BETWEEN_WARNINGS_MS = 3_600_000;

const routeOf = ({method, routeOptions}: FastifyRequest): string => `${method} ${routeOptions.url}`;

interface Body {
  changes?: (Partial<Change> | null)[];
  rvIds?: string[];
  reason?: string;
}

function growthOf({body, headers}: FastifyRequest): Growth {
  const {changes, rvIds, reason} = Object(body) as Body;
  const sent = Number(headers['content-length'] ?? Buffer.byteLength(JSON.stringify(body ?? '')));
  const records = (changes ?? rvIds)?.length ?? 1;
  const bytes = sent + records * Buffer.byteLength(reason ?? '');
  return {bytes, most: 2 * bytes + records * BYTES_PER_RECORD};
}

const onlyDeletes = ({body}: FastifyRequest): boolean =>
  (Object(body) as Body).changes?.every(change => change?.op === 'delete') ?? false;

/** For every route. A PostgreSQL server's disk cannot be seen from here: its own refusal gets the same answer. */
export function guardDisk(app: FastifyInstance, {disk, lookUp}: Database, log: Log): void {
  if (!disk) {
    return;
  }
  let loggedAt = -Infinity;

  const fits = async (request: FastifyRequest): Promise<boolean> => {
    const route = routeOf(request);
    if (ADDING.test(route) && !onlyDeletes(request)) {
      const {bytes, most} = growthOf(request);
      return disk.hasRoomFor(COPIES_ON_DISK * bytes + most);
    }
    // Every page that a deletion touches goes into the log whole.
    const bytes = route === 'DELETE /me' ? await storedBytes(lookUp, request.userId) : 0;
    return disk.canSpare(bytes) || (await roomInLog(lookUp)) > bytes + MEGABYTE;
  };

  app.addHook('preHandler', async request => {
    if (!disk.hasRoomFor(0)) {
      // Even a read may write to the log. If it was the log that took the room, the spare file comes back.
      disk.canSpare(0);
      if (await trimLog(lookUp)) {
        await disk.holdBack();
      }
    }
    if (READING.test(routeOf(request)) || (await fits(request)) || ((await trimLog(lookUp)) && (await fits(request)))) {
      return;
    }
    if (performance.now() - loggedAt > BETWEEN_WARNINGS_MS) {
      loggedAt = performance.now();
      log('The disk of DATA_DIR is nearly full, so changes are refused and wait on the phones. Free 100 MB on it.');
    }
    throw new HttpError(507, 'no_room.disk');
  });
}

/** For signed-in routes. */
export function guardAllowances(app: FastifyInstance, {lookUp}: Database): void {
  const allowances = createAllowances(lookUp);
  app.addHook('preHandler', async request => {
    if (!ADDING.test(routeOf(request))) {
      return;
    }
    const {asMember, userId} = request;
    request.asMember = work =>
      allowances.inTurn(userId, async () => {
        if (!(await allowances.fits(userId, growthOf(request)))) {
          if (!onlyDeletes(request)) {
            throw new HttpError(507, 'no_room.account', {megabytes: LIMITS.bytesPerUser / MEGABYTE});
          }
          // Otherwise deletions of what is not there would pile up receipts without end.
          await lookUp('DELETE FROM change_receipts WHERE user_id = $1 AND status <> 200', [userId]);
        }
        return asMember(work);
      });
  });
}
