import {problem, problemFrom, type Problem, type ProblemDetails, type ProblemName} from '@rvt/rules';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type pg from 'pg';
import {DatabaseUnavailable} from '../database/transactions.ts';
import {describeError, type Log} from '../log.ts';

/** A refusal. Its name is one that `PROBLEMS` in rules declares. */
export class HttpError extends Error {
  readonly problem: Problem;

  constructor(
    readonly status: number,
    refusal: ProblemName | Problem,
    details?: ProblemDetails,
  ) {
    super();
    this.problem = typeof refusal === 'string' ? problem(refusal, details) : refusal;
    this.message = this.problem.message;
  }
}

export type RateLimit = Extract<ProblemName, `rate_limited.${string}`>;

export class TooManyRequests extends HttpError {
  constructor(
    limit: RateLimit,
    readonly waitMs: number,
  ) {
    super(429, limit, {count: Math.max(1, Math.ceil(waitMs / 60_000))});
  }
}

/** Only what our own SQL raises is passed on. PostgreSQL's messages can hold a whole row. */
function fromSql({code = '', detail}: pg.DatabaseError): HttpError | undefined {
  if (/^RV4\d\d$/.test(code)) {
    return new HttpError(Number(code.slice(2)), problemFrom(JSON.parse(detail!)));
  }
  if (code === '42501') {
    return new HttpError(403, 'forbidden.action');
  }
  if (code === '23503' || code === '23505') {
    return new HttpError(409, 'conflict');
  }
  return /^2[23]/.test(code) ? new HttpError(400, 'invalid.range') : undefined;
}

function fromFastify({statusCode = 500}: FastifyError, {routeOptions}: FastifyRequest): HttpError | undefined {
  if (statusCode === 413) {
    return new HttpError(413, 'too_large', {megabytes: routeOptions.bodyLimit / 2 ** 20});
  }
  if (statusCode === 415) {
    return new HttpError(415, 'not_json');
  }
  // 414 is the router's word for an overlong parameter.
  const status = statusCode === 414 ? 400 : statusCode;
  return status < 500 ? new HttpError(status, 'malformed.request') : undefined;
}

export function errorHandler(log: Log): (error: Error, request: FastifyRequest, reply: FastifyReply) => void {
  let outageLoggedAt = -Infinity;

  function toRefusal(error: Error, request: FastifyRequest): HttpError {
    if (error instanceof HttpError) {
      return error;
    }
    if (error instanceof DatabaseUnavailable) {
      if (performance.now() - outageLoggedAt > 60_000) {
        outageLoggedAt = performance.now();
        log(describeError(error));
      }
      const diskIsFull = (error.cause as Partial<pg.DatabaseError> | undefined)?.code === '53100';
      return diskIsFull ? new HttpError(507, 'no_room.disk') : new HttpError(503, 'unavailable');
    }
    const known =
      'severity' in error ? fromSql(error as pg.DatabaseError) : fromFastify(error as FastifyError, request);
    if (!known) {
      log(`${request.method} ${request.routeOptions.url} failed: ${describeError(error)}`);
    }
    return known ?? new HttpError(500, 'server_error');
  }

  return (error, request, reply) => {
    const {status, problem: refusal} = toRefusal(error, request);
    if (error instanceof TooManyRequests) {
      reply.header('retry-after', Math.ceil(error.waitMs / 1000));
    }
    if (status === 413) {
      // Closing at once would reset a client that is still sending, and it would never read why. The rest is discarded.
      reply.header('connection', 'keep-alive');
    }
    if (status === 401) {
      reply.header('www-authenticate', 'Bearer');
    }
    reply.code(status).send({error: refusal});
  };
}
