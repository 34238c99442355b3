/** The files that carry the catalogues' words to the server, the phones' systems and Import. */
import {readFileSync} from 'node:fs';
import {en, translations} from './catalogues.ts';

const all = [{tag: 'en', words: en}, ...translations];
type Languages = typeof all;

const INFO = 'app/ios/ReturnVisitTracker/Info.plist';

const table = (name: string, type: string, languages: Languages, pick: (words: typeof en) => object): string =>
  [
    '// Written by `npm run generate` from app/src/i18n.',
    '// prettier-ignore',
    `export const ${name}: Record<string, ${type}> = {`,
    ...languages.map(({tag, words}) => `  ${JSON.stringify(tag)}: ${JSON.stringify(pick(words))},`),
    '};\n',
  ].join('\n');

const xml = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

const iosWords = ({common, outside}: typeof en): Record<string, string> => ({
  CFBundleDisplayName: common.appName,
  ...outside.permission,
  // Never shown. The App Store wants a reason for each request that a library links.
  NSLocationAlwaysAndWhenInUseUsageDescription: outside.permission.NSLocationWhenInUseUsageDescription,
});

function iosStrings(): string {
  const localizations = (key: string): object =>
    Object.fromEntries(
      all.map(({tag, words}) => [tag, {stringUnit: {state: 'translated', value: iosWords(words)[key]}}]),
    );
  const strings = Object.keys(iosWords(en)).map(key => [
    key,
    {extractionState: 'manual', localizations: localizations(key)},
  ]);
  return `${JSON.stringify({sourceLanguage: 'en', strings: Object.fromEntries(strings), version: '1.0'}, null, 2)}\n`;
}

const iosInfo = (): string =>
  Object.entries(iosWords(en)).reduce(
    (info, [key, text]) => info.replace(new RegExp(`(?<=${key}</key>\\s*<string>)[^<]*`), () => xml(text)),
    readFileSync(new URL(`../../${INFO}`, import.meta.url), 'utf8').replace(
      /(?<=CFBundleLocalizations<\/key>\s*<array>\n).*?(?=\t<\/array>)/s,
      all.map(({tag}) => `\t\t<string>${tag}</string>\n`).join(''),
    ),
  );

/** By the language alone, so that every regional code finds it. */
const androidName = ({tag, words}: Languages[number]): [string, string] => [
  `app/android/app/src/main/res/values${tag === 'en' ? '' : `-${tag.replace(/-.*/, '')}`}/strings.xml`,
  `<resources>\n    <string name="app_name">${xml(words.common.appName).replace(/['"]/g, '\\$&')}</string>\n</resources>\n`,
];

export const GENERATED_WORDS: Record<string, string> = {
  'server/src/auth/mail-words.ts': table(
    'MAIL_WORDS',
    '{subject: string; text: string}',
    all,
    words => words.outside.mail,
  ),
  'app/src/services/import/sheet/otherLanguages.ts': table(
    'SHEET_WORDS',
    'object',
    translations,
    ({sheet, common, rv}) => ({
      sheet,
      common: {interest: common.interest, stage: common.stage},
      rv: {outcome: rv.outcome, week: {block: rv.week.block}},
    }),
  ),
  'app/ios/ReturnVisitTracker/InfoPlist.xcstrings': iosStrings(),
  [INFO]: iosInfo(),
  ...Object.fromEntries(all.map(androidName)),
};
