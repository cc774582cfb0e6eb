import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const PHONE_FILES = ['apps/mobile/index.ts', '{apps/mobile,packages/*}/src/**'];

const DEV_IMPORTS = { regex: '(^|/)(dev|test)(/|$)', message: 'src must not import dev or test.' };
const NODE_IMPORTS = { regex: '^node:', message: 'Node modules do not exist on a phone.' };
const REACT_IMPORTS = { regex: '^(react|expo)', message: 'This package is independent of React.' };
const SQL_IMPORTS = { regex: '^drizzle-orm', message: 'Queries belong in @sitelog/core.' };
const MODAL_IMPORT = {
  regex: '^react-native$',
  importNames: ['Modal'],
  message: 'Use ModalWindow: nested view controllers freeze iOS.',
};

/** Restricts `files` to the listed workspaces and forbids the imports that match `patterns`. */
function restrictImports(files, allowedWorkspaces, patterns) {
  const otherWorkspaces = {
    regex: `^@sitelog/(?!(${allowedWorkspaces.join('|')})$)`,
    message: 'Imports run one way: mobile → core → protocol ← server.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [otherWorkspaces, DEV_IMPORTS, ...patterns] }],
    },
  };
}

const MISSING_IN_HERMES = [
  ...['toSorted', 'throwIfAborted', 'formatRange', 'formatRangeToParts'].map((property) => ({
    property,
  })),
  { object: 'AbortSignal', property: 'abort' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...[
    'RelativeTimeFormat',
    'DisplayNames',
    'Segmenter',
    'ListFormat',
    'Locale',
    'DurationFormat',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({
  ...restriction,
  message: 'Hermes and React Native do not implement it.',
}));

const MISSING_OPTIONS = [
  {
    selector:
      "MemberExpression[property.name='reason']:matches([object.name=/[sS]ignal$/], [object.property.name=/[sS]ignal$/])",
    message: "React Native's AbortController sets no reason. Read `aborted`.",
  },
  {
    selector: "NewExpression[callee.name='TextDecoder'] > Literal[value!='utf-8']",
    message: "Expo's TextDecoder decodes only UTF-8.",
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/expo-env.d.ts']),
  {
    files: ['apps/mobile/**'],
    extends: [expoConfig.filter((config) => !config.plugins?.['@typescript-eslint'])],
    rules: {
      // TypeScript already checks these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  restrictImports(['packages/protocol/src/**'], [], [NODE_IMPORTS, REACT_IMPORTS]),
  restrictImports(['packages/core/src/**'], ['protocol'], [NODE_IMPORTS, REACT_IMPORTS]),
  restrictImports(['apps/server/src/**'], ['protocol'], [REACT_IMPORTS]),
  restrictImports(
    ['apps/mobile/index.ts', 'apps/mobile/src/**'],
    ['core', 'protocol'],
    [NODE_IMPORTS, SQL_IMPORTS, MODAL_IMPORT],
  ),
  restrictImports(['apps/mobile/src/ui/ModalWindow.tsx'], [], [NODE_IMPORTS, SQL_IMPORTS]),
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto', 'Buffer'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...MISSING_OPTIONS],
    },
  },
);
