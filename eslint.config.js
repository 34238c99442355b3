import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const forbid = (files, message, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns: patterns.map(regex => ({regex, message}))}]},
});
const layers = (...names) => `(^|/)(${names.join('|')})(/|$)`;
const SERVER = '(^|/)server/';
const REACT = '^react(-dom)?$';
const HTTP_AND_STORAGE = '^axios$|async-storage|keychain';
const NAVIGATORS = '/navigation(/(?!types$)|$)';
const WORD = '/[A-Za-z]{2}/';
const SHOWN_PROP =
  'JSXAttribute[name.name=/^(title|label|text|message|hint|detail|placeholder|aria-label|.+(Title|Label))$/]';
const DOWNWARDS = 'Imports point down the layers.';

export default defineConfig(
  globalIgnores(['dist*/', 'app/android/', 'app/ios/', 'test-results/', 'e2e/fixtures/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: {globals: {...globals.node, ...globals.browser, ...globals.jest}},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true, argsIgnorePattern: '^_'}],
    },
  },
  {files: ['app/**/*.js', '**/*.cjs'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {files: ['app/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended]},
  {
    files: ['{app,rules,server}/src/**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },

  {
    files: ['app/{src,web}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          `JSXText[value=${WORD}]`,
          `:matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=${WORD}]`,
          `${SHOWN_PROP} > Literal[value=${WORD}]`,
          `${SHOWN_PROP} > JSXExpressionContainer > Literal[value=${WORD}]`,
          `${SHOWN_PROP} > JSXExpressionContainer > ConditionalExpression > Literal[value=${WORD}]`,
          `${SHOWN_PROP} > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.raw=${WORD}]`,
          `CallExpression Property[key.name=/^(title|message|label)$/] > Literal[value=${WORD}]`,
        ].map(selector => ({selector, message: 'Words come from the catalogue.'})),
        {
          selector:
            ':matches(CallExpression[callee.name=/^t(Plain)?$/], NewExpression[callee.object.name=Intl]):not(:function *)',
          message: 'The language is not known yet when a module loads. See perLanguage.',
        },
        {
          selector: 'CallExpression[callee.property.name=/^toLocale(Date|Time)?String$/]',
          message: 'Format with utils/words or utils/dates, which follow the app’s language.',
        },
      ],
    },
  },

  // app → rules ← server, and in the app: navigation → screens → components → hooks, context → services → utils.
  forbid(
    ['rules/src/**'],
    'Rules are pure: they import joi, a hash and each other.',
    '^(?!joi$|@noble/hashes/|\\.)',
    layers('app', 'server'),
  ),
  forbid(['server/src/**'], 'The server shares only rules with the app.', '(^|/)app/'),
  forbid(['app/src/screens/**'], 'Screens reach data through hooks and context.', SERVER, HTTP_AND_STORAGE, NAVIGATORS),
  forbid(['app/src/components/**'], DOWNWARDS, SERVER, HTTP_AND_STORAGE, NAVIGATORS, layers('screens')),
  forbid(
    ['app/src/{hooks,context}/**'],
    DOWNWARDS,
    SERVER,
    HTTP_AND_STORAGE,
    NAVIGATORS,
    layers('screens', 'components'),
  ),
  forbid(
    ['app/src/services/**'],
    'Services know nothing of React.',
    SERVER,
    REACT,
    layers('navigation', 'screens', 'components', 'hooks', 'context'),
  ),
  forbid(
    ['app/src/utils/**'],
    'Utils import no other layer.',
    SERVER,
    REACT,
    layers('navigation', 'screens', 'components', 'hooks', 'context', 'services'),
  ),
);
