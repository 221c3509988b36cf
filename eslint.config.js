const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Imports run down this list, never up.
const layers = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'services',
  'storage',
  'helpers',
  'data',
  'constants',
].map(layer => `./src/${layer}`);

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', 'test-results']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./src', './App.tsx', './index.ts'],
              from: ['./dev', './scripts'],
            },
            ...layers.slice(1).map((target, above) => ({
              target,
              from: layers.slice(0, above + 1),
            })),
          ],
        },
      ],
      // tsc checks these, and far sooner.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
]);
