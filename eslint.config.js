const { readdirSync } = require('node:fs');

const typescriptPlugin = require('@typescript-eslint/eslint-plugin');
const typescriptParser = require('@typescript-eslint/parser');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only from the layers after it. */
const layers = ['navigation', 'screens', 'components', 'hooks', 'stores', 'services', 'core'];
const screenDirectories = readdirSync(`${__dirname}/src/screens`);

const importZones = [
  { target: ['./src', './index.ts', './modules'], from: ['./dev', './test', './e2e'] },
  ...layers.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: layers.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  ...screenDirectories.map((directory) => ({
    target: `./src/screens/${directory}`,
    from: './src/screens',
    except: [`./${directory}`],
  })),
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.venv', '**/.expo', 'android', 'ios', 'output', 'server'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescriptParser },
    plugins: { '@typescript-eslint': typescriptPlugin },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['/server/media/'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev,modules,scripts,tools}/**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/{screens,navigation}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal', 'Pressable', 'Switch', 'Text', 'TextInput'],
          message: 'Use the design system in src/components.',
        },
      ],
    },
  },
  {
    files: ['src/core/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*'] }] },
  },
]);
