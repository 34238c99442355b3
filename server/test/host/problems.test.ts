/** TypeScript holds the server's own refusals to the declared names. These hold the SQL to them. */
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {nameOfProblem, problem, PROBLEMS} from '@rvt/rules';
import {ROOT} from '../support/index.ts';

const read = (folder: string): string =>
  readdirSync(join(ROOT, folder), {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(join(entry.parentPath, entry.name), 'utf8'))
    .join('\n');

const sql = read('server/schema');
const RAISED = /app\.refuse\(\s*4\d\d,\s*'([\w.]+)'([^;]*);/g;

/** The states in which a record is over, for the names that end in one. */
function endStatesOf(type: string): string[] {
  const [, labels] = new RegExp(`TYPE app\\.${type} AS ENUM\\s*\\(([^)]+)\\)`).exec(read('server/migrations'));
  const open = type === 'request_state' ? ['pending'] : ['proposed', 'accepted', 'introduced'];
  return labels.match(/\w+/g).filter(state => !open.includes(state));
}

const raised = [...sql.matchAll(RAISED)].flatMap(([, name, rest]) => {
  const params = Object.fromEntries([...rest.matchAll(/["'](\w+)["'][:,]/g)].map(([, param]) => [param, 1]));
  const names = name.endsWith('.') ? endStatesOf(name.replace('over.', 'state')).map(state => name + state) : [name];
  return names.map(each => ({name: each, params}));
});

test('every refusal that SQL raises is declared, and is given the parameters that its sentence needs', () => {
  expect(sql.match(/(?<!FUNCTION )app\.refuse\(/g)).toHaveLength(sql.match(RAISED).length);
  expect(raised.filter(({name, params}) => nameOfProblem(problem(name, params)) !== name)).toEqual([]);
});

test('every declared code is raised somewhere, and is in the manual', () => {
  const [source, manual] = [sql + read('server/src'), read('docs')];
  const codes = Object.keys(PROBLEMS);
  expect(codes.filter(code => !new RegExp(`'${code}['.]`).test(source))).toEqual([]);
  expect(codes.filter(code => !manual.includes(`\`${code}\``))).toEqual([]);
});
