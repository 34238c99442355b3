import {isUtf8} from 'node:buffer';
import {check, type ProblemName} from '@rvt/rules';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type Joi from 'joi';
import {HttpError} from './errors.ts';

const DEEPEST = 32;
/** A batch of 500 changes, each with all the best times that it can hold, has under 90,000. */
const MOST_CONTAINERS = 200_000;
/** That batch has under 270,000. */
const MOST_ITEMS = 300_000;
/** An object gets slower to build and to check with each key, and none of ours has a fifth as many. */
const MOST_KEYS = 100;
/** Each new name costs the parser about a kilobyte. */
const MOST_NAMES = 5000;
const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] = Buffer.from('"\\,:[{]}');

function holdTo(limit: number, count: number, refusal: ProblemName): void {
  if (count > limit) {
    throw new HttpError(400, refusal, {limit});
  }
}

/** Runs before parsing, because a few megabytes of brackets or keys would become hundreds of megabytes of objects. */
function checkShape(json: Buffer): void {
  const keysOfOuter: number[] = [];
  const names = new Set<string>();
  let [keys, containers, items, stringStart] = [0, 0, 0, 0];
  let inString = false;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === BACKSLASH) {
      at++;
    } else if (byte === QUOTE) {
      inString = !inString;
      stringStart = inString ? at : stringStart;
    } else if (inString) {
      continue;
    } else if (byte === COLON) {
      holdTo(MOST_KEYS, ++keys, 'too_many_items.keys');
      holdTo(MOST_NAMES, names.add(json.toString('latin1', stringStart, at)).size, 'too_many_items.names');
      stringStart = at;
    } else if (byte === COMMA) {
      holdTo(MOST_ITEMS, ++items, 'too_many_items.values');
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      keys = keysOfOuter.pop() ?? 0;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      holdTo(DEEPEST, keysOfOuter.push(keys), 'too_deep');
      holdTo(MOST_CONTAINERS, ++containers, 'too_many_items.containers');
      keys = 0;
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
    checkShape(body);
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
