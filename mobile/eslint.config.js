const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const TOOLING = ['dev', 'test', 'art', 'e2e', 'bench', 'scripts'];
const INTERFACE = ['screens', 'components', 'hooks', 'navigation'];

/** Forbids `directories` and `packages` as imports of `files`, in addition to all tooling. */
function restrictImports(files, directories, packages = []) {
  const zones = [{ target: '.', from: [...TOOLING, ...directories] }];
  return {
    files,
    ignores: [...TEST_FILES, ...TOOLING.map((directory) => `${directory}/**`), '*.config.*'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-imports': ['error', { patterns: packages }],
    },
  };
}

const NATIVE_PACKAGES = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'dev/ios', 'dev/android'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['**/*.{ts,tsx}'], []),
  restrictImports(['services/**', 'widgets/**'], ['screens', 'hooks', 'navigation']),
  restrictImports(['{stores,sync,content}/**'], [...INTERFACE, 'assets'], NATIVE_PACKAGES),
  restrictImports(
    ['domain/**'],
    [...INTERFACE, 'assets', 'stores', 'sync', 'services', 'content', 'widgets', 'i18n'],
    NATIVE_PACKAGES,
  ),
]);
