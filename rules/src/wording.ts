/** Between a refusal's name, which code and SQL raise, and the `Problem` that travels. */
import {PROBLEMS} from './problems.ts';
import type {Problem} from './protocol.ts';

type Table = typeof PROBLEMS;
type Uncounted<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key & string;
type Params = NonNullable<Problem['params']>;

/** `code`, or `code.reason`. */
export type ProblemName = {
  [Code in keyof Table]: Table[Code] extends string ? Uncounted<Code> : `${Code}.${Uncounted<keyof Table[Code]>}`;
}[keyof Table];

export type ProblemDetails = {field?: string} & Params;

/** What `app.refuse` raises in SQL. */
export interface Raised extends Pick<Problem, 'field' | 'params'> {
  name: ProblemName;
}

const PLACEHOLDER = /{{(\w+)(, number)?}}/g;

const SENTENCES = new Map(
  Object.entries(PROBLEMS).flatMap(([code, entry]): [string, string][] =>
    typeof entry === 'string'
      ? [[code, entry]]
      : Object.entries(entry).map(([reason, sentence]) => [`${code}.${reason}`, sentence]),
  ),
);

const sentenceFor = (name: string, {count}: Params): string | undefined =>
  SENTENCES.get(name) ?? SENTENCES.get(`${name}_${count === 1 ? 'one' : 'other'}`);

/** Undefined for a problem that this release cannot word: a later server's, or one without its parameters. */
export function nameOfProblem({code, params = {}}: Pick<Problem, 'code' | 'params'>): ProblemName | undefined {
  const name = params.reason ? `${code}.${params.reason}` : code;
  const sentence = sentenceFor(name, params);
  const isComplete = sentence && [...sentence.matchAll(PLACEHOLDER)].every(([, param]) => params[param!] !== undefined);
  return isComplete ? (name as ProblemName) : undefined;
}

export function problem(name: ProblemName, {field, ...given}: ProblemDetails = {}): Problem {
  const [code = name, reason] = name.split('.');
  const params: Params = reason ? {reason, ...given} : given;
  const message = (sentenceFor(name, params) ?? name).replace(PLACEHOLDER, (_, param: string, grouped) =>
    grouped ? Number(params[param]).toLocaleString('en') : String(params[param]),
  );
  return {code, message, field, params: Object.keys(params).length > 0 ? params : undefined};
}

/** A receipt that 1.0.0 stored holds a `Problem` already. */
export const problemFrom = (raised: Raised | Problem): Problem =>
  'name' in raised ? problem(raised.name, {...raised.params, field: raised.field}) : raised;
