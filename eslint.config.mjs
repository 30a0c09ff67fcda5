import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

/** A folder may import the ones after it and none before it. */
const LAYERS = [
  'app',
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'theme',
  'i18n',
  'features',
  'utils',
];
const SCREEN_AREAS = readdirSync(new URL('src/screens', import.meta.url));
const PURE_LAYERS = ['i18n', 'features', 'utils'];

const BANNED_IMPORTS = [
  { regex: '^(\\.\\./)+(dev|test|bench|verify|scripts)/', message: 'The app ships without it.' },
  { regex: '^\\..*/(phone|browser)/', message: 'Only an entry imports adapters.' },
  { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import icons singly.' },
];

const layerRules = LAYERS.map((layer, index) => ({
  files: [`src/${layer}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...BANNED_IMPORTS,
          index > 0 && {
            regex: `^(\\.\\./)+(${LAYERS.slice(0, index).join('|')})(/|$)`,
            message: 'Imports run one way: see docs/architecture.md.',
          },
          layer === 'screens' && {
            regex: `^(\\.\\./)+(${SCREEN_AREAS.join('|')})/`,
            message: 'A part that several areas use belongs in components.',
          },
          PURE_LAYERS.includes(layer) && {
            regex: '^(react|expo|@react|node:)',
            message: 'Rules are plain functions: no React and no I/O.',
          },
        ].filter(Boolean),
      },
    ],
  },
}));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { property: 'throwIfAborted' },
].map(entry => ({ ...entry, message: 'Phones lack it.' }));

const DIFFERENT_IN_HERMES = [
  ...['localeCompare', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(
    property => ({ property, message: 'It rests on Intl, which differs between phones.' }),
  ),
  ...['getFullYear', 'getMonth', 'getDate', 'getDay', 'getHours', 'getMinutes'].map(property => ({
    property,
    message: 'Hermes keeps the zone that it started in: use features/time.',
  })),
];

const BROWSER_ONLY = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'sessionStorage',
  'location',
  'history',
  'crypto',
  'Intl',
].map(name => ({ name, message: 'Phones lack it or differ: use a service.' }));

const SOURCE_SYNTAX = [
  { selector: 'ExportDefaultDeclaration', message: 'Use a named export.' },
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Colours come from the theme.',
  },
  { selector: 'Property[key.name="fontSize"] > Literal', message: 'Use a text variant.' },
  {
    selector:
      'JSXExpressionContainer > LogicalExpression[operator="&&"][left.property.name="length"]',
    message: 'Phones cannot draw a bare 0: compare the length.',
  },
];

export default ts.config(
  { ignores: ['**/node_modules', '**/.expo', 'dist', '.cache', 'src/generated', 'android', 'ios'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    plugins: { 'react-hooks': hooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['public/*.js'], languageOptions: { globals: globals.serviceworker } },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES, ...DIFFERENT_IN_HERMES],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['src/services/browser/**'],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_ONLY] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', '**/*.d.ts'],
    rules: { 'no-restricted-syntax': ['error', ...SOURCE_SYNTAX] },
  },
  layerRules,
);
