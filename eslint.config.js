const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only from the layers after it. */
const LAYERS = ['screens', 'components', 'hooks', 'store', 'rules'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'bench'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

function matchDirectories(directories) {
  return `^(@/|(\\.\\./)+)(${directories.join('|')})(/|$)`;
}

function restrictImports(files, forbiddenDirectories, extraPatterns = []) {
  const patterns = [
    {
      regex: matchDirectories([...forbiddenDirectories, ...UNSHIPPED_DIRECTORIES]),
      message: `Imports run ${LAYERS.join(' → ')}, and never into ${UNSHIPPED_DIRECTORIES.join(', ')}.`,
    },
    { regex: '^@expo/vector-icons$', message: 'The package index bundles every icon font.' },
    { regex: '^date-fns$', message: 'Metro does not tree-shake: import date-fns/<function>.' },
    ...extraPatterns,
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const DEVICE_TYPES_ONLY = {
  regex: matchDirectories(['device']),
  allowTypeImports: true,
  message: 'The entry point injects the device: import only its types.',
};
const NO_FRAMEWORK = { regex: '^(@?react|@?expo|zustand)', message: 'rules/ is pure TypeScript.' };

module.exports = defineConfig([
  { ignores: ['**/dist', 'build', '**/.expo', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  ...LAYERS.map((layer, index) =>
    restrictImports(
      [`${layer}/**/*.{ts,tsx}`],
      LAYERS.slice(0, index),
      layer === 'rules' ? [DEVICE_TYPES_ONLY, NO_FRAMEWORK] : [DEVICE_TYPES_ONLY],
    ),
  ),
  restrictImports(['device/**/*.ts'], LAYERS.slice(0, -1)),
  restrictImports(['constants/**/*.ts'], LAYERS),
  restrictImports(['App.tsx'], [], [DEVICE_TYPES_ONLY]),
  restrictImports(['index.ts'], []),
  {
    files: ['rules/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name=/^(Date|performance)$/][property.name='now']",
          message: 'rules/ reads no clock: take the current time as a parameter.',
        },
      ],
    },
  },
]);
