import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type pg from 'pg';
import {DatabaseUnavailable} from '../database/transactions.ts';
import {describeError, type Log} from '../log.ts';

/** A refusal, worded for the user. The message must not repeat what they typed. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export class TooManyRequests extends HttpError {
  constructor(
    what: string,
    readonly waitMs: number,
  ) {
    const minutes = Math.max(1, Math.ceil(waitMs / 60_000));
    super(429, 'rate_limited', `Too many ${what}. Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`);
  }
}

/** Only the messages that our own SQL raises are passed on. PostgreSQL's can hold a whole row. */
function fromSql({code = '', hint, message, column}: pg.DatabaseError): HttpError | undefined {
  if (/^RV4\d\d$/.test(code)) {
    return new HttpError(Number(code.slice(2)), hint ?? 'refused', message, column || undefined);
  }
  if (code === '42501') {
    return new HttpError(403, 'forbidden', 'You are not allowed to do that.');
  }
  if (code === '23503' || code === '23505') {
    return new HttpError(409, 'conflict', 'Something else changed at the same moment. Try again.');
  }
  return /^2[23]/.test(code) ? new HttpError(400, 'invalid', 'A value is out of range.') : undefined;
}

function fromFastify({statusCode = 500}: FastifyError, {routeOptions}: FastifyRequest): HttpError | undefined {
  if (statusCode === 413) {
    return new HttpError(413, 'too_large', `This request can hold up to ${routeOptions.bodyLimit / 2 ** 20} MB.`);
  }
  if (statusCode === 415) {
    return new HttpError(415, 'not_json', 'The body must be JSON, sent as application/json.');
  }
  // 414 is the router's word for an overlong parameter.
  const status = statusCode === 414 ? 400 : statusCode;
  return status < 500 ? new HttpError(status, 'malformed', 'The request is malformed.') : undefined;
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
      return new HttpError(503, 'unavailable', 'The server cannot reach its database. Try again shortly.');
    }
    const known =
      'severity' in error ? fromSql(error as pg.DatabaseError) : fromFastify(error as FastifyError, request);
    if (!known) {
      log(`${request.method} ${request.routeOptions.url} failed: ${describeError(error)}`);
    }
    return known ?? new HttpError(500, 'server_error', 'Something went wrong on the server.');
  }

  return (error, request, reply) => {
    const {status, code, message, field} = toRefusal(error, request);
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
    reply.code(status).send({error: {code, message, field}});
  };
}
