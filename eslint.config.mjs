import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['tests/**', '**/*.test.ts'];

/** Imports point one way: tests -> dev -> frontend, backend -> contract. */
function restrictImports(workspace, forbiddenWorkspaces, extraPatterns = []) {
  const workspacePatterns = forbiddenWorkspaces.map((name) => ({
    regex: `^(@dingdot/|(\\.\\./)+)${name}(/|$)`,
    message: `${workspace}/ must not import from ${name}/.`,
  }));
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...workspacePatterns, ...extraPatterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', '**/test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    rules: {
      // The compiler and the test runners already resolve every import.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  restrictImports('contract', ['backend', 'frontend', 'dev', 'tests']),
  restrictImports('backend', ['frontend', 'dev', 'tests']),
  restrictImports(
    'frontend',
    ['backend', 'dev', 'tests'],
    [
      {
        regex: '^@dingdot/contract/schemas/',
        allowTypeImports: true,
        message: 'Import only types: a value import adds zod to the iOS bundle.',
      },
      {
        regex: '^(date-fns|@expo/vector-icons)$',
        message: 'Import by subpath: the package index adds every export to the iOS bundle.',
      },
      { regex: '^react-(dom|native-web)', message: 'The browser preview belongs to dev/.' },
    ],
  ),
  restrictImports('dev', ['tests']),
  {
    files: ['frontend/**', 'contract/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'crypto', 'document', 'window'],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'PluralRules', 'DisplayNames'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
        ),
        { property: 'toSorted', message: 'Hermes does not implement it.' },
        { object: 'Platform', property: 'OS', message: 'The app targets iOS only.' },
      ],
    },
  },
  {
    // Stand-ins implement asynchronous interfaces with synchronous code.
    files: ['dev/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: [...TEST_FILES, '*.mts'],
    extends: [typescript.configs.disableTypeChecked],
    plugins: { '@typescript-eslint': typescript.plugin },
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      // jest.mock factories cannot use import statements.
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright and Vitest fixtures take an object pattern and a callback named `use`.
      'no-empty-pattern': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
);
