const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**', 'e2e/**'];
const features = readdirSync(`${__dirname}/src/features`);

const zones = [
  ...features.map((feature) => ({
    target: [
      './src/shell',
      ...features.filter((other) => other !== feature).map((other) => `./src/features/${other}`),
    ],
    from: `./src/features/${feature}`,
    except: ['./index.ts'],
    message: 'Reach a feature through its index.ts.',
  })),
  { target: ['./src/shared', './src/region', './src/walking'], from: './src/features' },
  { target: './src/features', from: './src/shell' },
  { target: './src', from: ['./builder', './server', './tools', './test'] },
];

const hermesLacks = (object, property) => ({ object, property, message: 'Hermes lacks it.' });

module.exports = defineConfig([
  { ignores: ['.*/**', 'android/**', 'ios/**', 'dist/**'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'WebAssembly', 'crypto', 'Buffer'],
      'no-restricted-properties': [
        'error',
        hermesLacks(undefined, 'toSorted'),
        hermesLacks('Object', 'groupBy'),
        hermesLacks('Map', 'groupBy'),
      ],
    },
  },
  {
    files: ['src/{region,walking}/**', 'src/shared/{geo,units}/**', 'src/features/*/rules/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(react|expo|@expo|@react|zustand|@features|@shared/(components|database|design))',
              allowTypeImports: true,
              message: 'Rules are plain functions, which Node can run too.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest }, rules: { 'max-lines': 'off' } },
]);
