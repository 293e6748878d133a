const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const shared = (...names) => names.map((name) => `./src/shared/${name}`);

/** From the top down. A layer imports only from itself and from the layers below it. */
const layers = [
  ['./app'],
  ['./src/shell', './src/features'],
  shared('ui', 'map', 'queries'),
  shared('state', 'storage', 'services', 'i18n', 'theme'),
  shared('domain'),
  ['./contract'],
];

const zones = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat(), message: 'Imports run one way.' })),
  ...readdirSync('src/features').map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
    message: 'A part moves to shared/ on its second use.',
  })),
  { target: './src/features', from: './src/shell' },
  {
    target: ['./app', './src/shell', './src/features', './src/shared'],
    from: './src/device',
    message: 'Only the entries name the device.',
  },
  {
    target: ['./index.ts', './app', './src', './contract', './server'],
    from: ['./dev', './test', './bench'],
    message: 'It does not ship.',
  },
  { target: ['./index.ts', './app', './src', './contract'], from: './server' },
  { target: './server', from: ['./app', './src'] },
];

const notInHermes = "Hermes, the phone's engine, lacks it.";
const missingMethods = ['toSorted', 'groupBy'];
const missingIntl = ['RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames', 'Locale'];
const phoneSyntax = [
  { selector: 'JSXText[value=/^ +$/]', message: 'On a phone, even a space is an error outside Text.' },
  { selector: 'Literal[regex.flags=/v/]', message: notInHermes },
  { selector: "Property[key.name='signDisplay']", message: notInHermes },
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
    message: notInHermes,
  },
  {
    selector: 'Property[key.name=/^(left|right|(margin|padding|border(Top|Bottom)?)(Left|Right).*)$/]',
    message: 'Use start and end, so that Arabic and Urdu mirror.',
  },
];
const colourLiteral = { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]', message: 'Colours live in theme/tokens.ts.' };

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.data', 'test-results', '**/*.generated.*'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,assets,dev,stillgrass,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every imported library to check what tsc checks already.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['{app,src,contract}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react/jsx-no-literals': 'error',
      'no-restricted-globals': ['error', { name: 'crypto', message: notInHermes }],
      'no-restricted-properties': [
        'error',
        ...missingMethods.map((property) => ({ property, message: notInHermes })),
        ...missingIntl.map((property) => ({ object: 'Intl', property, message: notInHermes })),
      ],
      'no-restricted-syntax': ['error', ...phoneSyntax, colourLiteral],
    },
  },
  { files: ['src/shared/theme/tokens.ts'], rules: { 'no-restricted-syntax': ['error', ...phoneSyntax] } },
  {
    files: ['src/shared/domain/**', 'contract/**'],
    ignores: ['**/*.json'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|@expo|node:)', message: 'Rules are pure.' }] }],
      'no-restricted-syntax': [
        'error',
        ...phoneSyntax,
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'Rules are handed the time.' },
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: 'Rules are handed the time.' },
      ],
    },
  },
]);
