// `npm run language -- es`: checks one translation. With no folder yet, it starts one from the English.
import {existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import ISO6391 from 'iso-639-1';
import {PROBLEMS} from '../rules/src/problems.ts';
import {translations} from './languages/catalogues.ts';
import {faultsIn} from './languages/faults.ts';

const [tag] = Intl.getCanonicalLocales(process.argv.slice(2, 3));
if (!tag) {
  console.error('Name a language, as in `npm run language -- es`.');
  process.exit(2);
}
const folderOf = (language: string): string => path.join(import.meta.dirname, '../app/src/i18n', language);
const folder = folderOf(tag);

const declare = (name: string, value: object): string =>
  `export const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`;

async function start(language: string): Promise<void> {
  const {format, resolveConfig} = await import('prettier');
  const displayNames = new Intl.DisplayNames(language, {type: 'language', fallback: 'none'});
  const nameOf = (code: string): string =>
    (displayNames.of(code) ?? ISO6391.getName(code)).replace(/^./, first => first.toLocaleUpperCase(language));
  const files = new Map(
    readdirSync(folderOf('en'))
      .filter(file => file !== 'index.ts')
      .map(file => [file, readFileSync(path.join(folderOf('en'), file), 'utf8')]),
  );
  files.set('problem.ts', files.get('problem.ts')!.replace(/^.*rules';\n/s, declare('problem', PROBLEMS)));
  files.set(
    'languageNames.ts',
    declare('languageNames', Object.fromEntries(ISO6391.getAllCodes().map(code => [code, nameOf(code)]))),
  );
  const exports = [...files.keys()].sort().map(file => `export * from './${path.basename(file, '.ts')}';\n`);
  files.set(
    'index.ts',
    `import '@formatjs/intl-pluralrules/locale-data/${language.replace(/-.*/, '')}.js';\n\n${exports.join('')}`,
  );
  mkdirSync(folder);
  for (const [file, source] of files) {
    const filepath = path.join(folder, file);
    writeFileSync(filepath, await format(source, {...(await resolveConfig(filepath)), filepath}));
  }
}

if (existsSync(folder)) {
  const others = translations.filter(other => other.tag !== tag).map(({words}) => words);
  const faults = faultsIn(tag, {...(await import(path.join(folder, 'index.ts')))}, others);
  console.log(faults.join('\n') || `${tag} is complete.`);
  process.exitCode = faults.length > 0 ? 1 : 0;
} else {
  await start(tag);
  console.log(`Translate the files in ${folder}, and run this again.`);
}
