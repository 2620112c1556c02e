import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import hooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/test/**', 'e2e/**'];
const ON_PHONE = ['packages/*/src/**', 'apps/mobile/src/**'];
const WEB_ONLY = ['**/*.web.*', '**/*.d.ts'];

const banImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const inward = (...group) => ({ group, message: 'Imports point inward: apps, journal, domain.' });
const PORTABLE = {
  group: ['node:*', 'react', 'react-*', 'expo', 'expo-*'],
  message: 'The packages run anywhere.',
};
const NO_ALERT = {
  group: ['react-native'],
  importNames: ['Alert'],
  message: 'It does nothing in a browser. Use a Sheet.',
};

const HERMES_LACKS = {
  globals: [
    'crypto',
    'Buffer',
    'Temporal',
    'document',
    'window',
    'navigator',
    'location',
    'localStorage',
  ],
  properties: [
    ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({ property })),
    ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
      object: 'Intl',
      property,
    })),
    ...['graphemes', 'minGraphemes', 'maxGraphemes'].map((property) => ({ object: 'v', property })),
  ],
};

const LOOSE_TEXT = [
  "JSXExpressionContainer > Literal[raw=/^'/]",
  'JSXText[value=/^[^\\n]+$|\\S/]',
].map((text) => ({
  selector: `:matches(JSXFragment, JSXElement:not([openingElement.name.name=/Text$/])) > ${text}`,
  message: 'A phone shows text, even a space, only inside a Text.',
}));

export default defineConfig(
  { ignores: ['dist', 'data', '.cache', 'test-results', '**/.expo', 'apps/mobile/{ios,android}'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000', '^node:', '^@?\\w', '^', '^\\.']] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_$', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['packages/*/src/**/*.ts', 'apps/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [ts.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
  },
  { files: ['apps/mobile/src/**'], extends: [hooks.configs.flat.recommended] },
  // Metro's and Jest's files are CommonJS, and the phone tests load the app afresh for each launch.
  {
    files: ['bench/parse/*.cjs', 'apps/mobile/**/*.js', 'apps/mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ON_PHONE,
    ignores: [...TESTS, ...WEB_ONLY],
    rules: {
      'no-restricted-globals': ['error', ...HERMES_LACKS.globals],
      'no-restricted-properties': ['error', ...HERMES_LACKS.properties],
      'no-restricted-syntax': ['error', ...LOOSE_TEXT],
    },
  },
  banImports(['packages/domain/src/**'], inward('@doglife/*', '**/apps/**'), PORTABLE),
  banImports(['packages/journal/src/**'], inward('@/*', '**/apps/**'), PORTABLE),
  banImports(['apps/server/src/**'], inward('@doglife/journal/*', '**/mobile/**')),
  banImports(['apps/mobile/src/**'], inward('@doglife/server/*', '**/server/src/**'), NO_ALERT),
  banImports(['apps/mobile/src/ui/**'], inward('@/features/*', '@/session/*'), NO_ALERT),
  banImports(
    ['apps/mobile/src/features/**'],
    inward('@doglife/server/*', '**/server/src/**'),
    NO_ALERT,
    {
      group: ['react-native'],
      importNames: ['Platform'],
      message: 'What differs by platform goes in src/platform.',
    },
  ),
);
