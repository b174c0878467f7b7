import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const outside = (...workspaces) => ({
  regex: `^(@cleatbook/|(\\.\\./){2,})(${workspaces.join('|')})(/|$)`,
  message: 'The app and the server share only the domain, and nothing that ships imports dev, test or bench code.',
});
const unshipped = ['dev', 'dev-app', 'test', 'bench'];
const ban = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const wholeLibraries = {
  regex: '^(date-fns|lucide-react-native|@expo-google-fonts/inter)$',
  allowTypeImports: true,
  message: 'Import one function, icon or font at a time: the bundler ships all of a root import.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'test-results/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // The compiler checks imports, and these rules would parse every library again to do the same.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  ban(['domain/**'], outside('mobile', 'server', ...unshipped), wholeLibraries, {
    regex: '^(node:|react|expo|axios|zustand|pg$|fastify)',
    message: 'The domain imports no platform code.',
  }),
  ban(['server/**'], outside('mobile', ...unshipped)),
  ban(['mobile/**'], outside('server', ...unshipped), wholeLibraries),
  ban(['mobile/src/store/**'], outside('server', ...unshipped), wholeLibraries, {
    regex: '^(react|expo|@react-native)|/(services/phone|components|features)/',
    message: 'State knows services only by their interfaces, so that it runs in Node.',
  }),
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
          message: 'In the domain, the time and new ids are arguments.',
        },
      ],
    },
  },
  // Drizzle infers a table's type from its columns.
  {
    files: ['server/src/db/record-table.ts', 'server/src/db/tables/*.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    ignores: ['mobile/**', 'dev/app/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['dev/app/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'no-empty-pattern': 'off',
    },
  },
);
