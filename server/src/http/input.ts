import {isUtf8} from 'node:buffer';
import {check} from '@rvt/rules';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type Joi from 'joi';
import {HttpError} from './errors.ts';

const DEEPEST = 32;
/** A full batch of changes with every best time marked has under 90,000. */
const MOST_CONTAINERS = 200_000;
const [QUOTE, BACKSLASH, OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] = Buffer.from('"\\[{]}');

/** Runs before parsing, because a few megabytes of brackets would become hundreds of megabytes of arrays. */
function checkNesting(json: Buffer): void {
  let depth = 0;
  let containers = 0;
  let inString = false;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === BACKSLASH) {
      at++;
    } else if (byte === QUOTE) {
      inString = !inString;
    } else if (!inString && (byte === CLOSE_LIST || byte === CLOSE_OBJECT)) {
      depth--;
    } else if (!inString && (byte === OPEN_LIST || byte === OPEN_OBJECT)) {
      if (++depth > DEEPEST) {
        throw new HttpError(400, 'too_deep', {limit: DEEPEST});
      }
      if (++containers > MOST_CONTAINERS) {
        throw new HttpError(400, 'too_many_items', {limit: MOST_CONTAINERS});
      }
    }
  }
}

/** Bodies are JSON or absent, and every part of a request is checked against the route's joi schemas. */
export function acceptInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', {parseAs: 'buffer'}, async (request: FastifyRequest, body: Buffer) => {
    if (body.length === 0) {
      return undefined;
    }
    if (!isUtf8(body)) {
      throw new HttpError(400, 'malformed.encoding');
    }
    checkNesting(body);
    return new Promise((resolve, reject) =>
      parseJson(request, body.toString(), (error, value) =>
        error ? reject(new HttpError(400, 'malformed.json')) : resolve(value),
      ),
    );
  });
  // Some HTTP clients give an empty POST a form's content type.
  app.addContentTypeParser('*', {parseAs: 'buffer'}, async (_request: FastifyRequest, body: Buffer) => {
    if (body.length > 0) {
      throw Object.assign(new Error('Not JSON'), {statusCode: 415});
    }
  });

  app.setValidatorCompiler<Joi.Schema>(({schema}) => (input: unknown) => {
    const {value, problems} = check(schema, input ?? {});
    const [problem] = problems;
    return problem ? {error: new HttpError(400, problem)} : {value};
  });
}
