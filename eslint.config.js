import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const UNSHIPPED = ['dev', 'dev-app', 'test', 'bench'];

const banWorkspaces = (...workspaces) => ({
  regex: `^(@cleatbook/|(\\.\\./){2,})(${workspaces.join('|')})(/|$)`,
  message: 'The app and the server share only the domain, and nothing that ships imports dev, test or bench code.',
});
const banLayers = (...layers) => ({
  regex: `^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`,
  message: 'Imports run one way: app → features → components, store → services → domain.',
});
const ROOT_IMPORTS = {
  regex: '^(date-fns|lucide-react-native|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import one function, icon or font at a time: the bundler ships all of a root import.',
};

const restrictImports = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
/** A later entry replaces an earlier one's patterns, so each layer repeats those of the whole app. */
const restrictAppImports = (files, ...patterns) =>
  restrictImports(files, banWorkspaces('server', ...UNSHIPPED), ROOT_IMPORTS, ...patterns);

const RAW_COLOR = String.raw`/#[0-9a-f]{3,8}\b|\b(rgb|hsl)a?\(/i`;
const RAW_DESIGN_VALUES = [
  {
    selector: `Literal[value=${RAW_COLOR}], TemplateElement[value.raw=${RAW_COLOR}]`,
    message: 'Colours are defined in mobile/src/theme.',
  },
  {
    selector:
      ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/^(fill|stroke)$|color$/i]) > Literal[value=/^(?!transparent$|none$)[a-z]+$/]',
    message: 'Colours are defined in mobile/src/theme.',
  },
  {
    selector: [
      'Property[key.name=/^font(Size|Family|Weight)$/] > Literal',
      'JSXAttribute[name.name=/^font(Size|Family|Weight)$/] > Literal',
      'JSXAttribute[name.name=/^font(Size|Family|Weight)$/] > JSXExpressionContainer > Literal',
    ].join(', '),
    message: 'Type styles are defined in mobile/src/theme.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/expo-env.d.ts', 'test-results/']),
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
  restrictImports('domain/**', banWorkspaces('mobile', 'server', ...UNSHIPPED), ROOT_IMPORTS, {
    regex: '^(@/|node:|react|expo|axios|zustand|pg$|fastify)',
    message: 'The domain imports no platform code.',
  }),
  restrictImports('server/**', banWorkspaces('mobile', ...UNSHIPPED)),
  restrictImports('server/src/{db,http,jobs,lib}/**', banWorkspaces('mobile', ...UNSHIPPED), {
    regex: '^(\\.\\./)+(?!(db|http|jobs|lib)/)[a-z-]+/',
    message: 'The server’s plumbing imports no subject.',
  }),
  restrictAppImports('mobile/**'),
  restrictAppImports('mobile/src/features/**', { ...banLayers('app'), regex: '^(@/|\\.\\./\\.\\./)app/' }),
  restrictAppImports('mobile/src/components/**', banLayers('app', 'features', 'store', 'services/phone')),
  restrictAppImports('mobile/src/store/**', banLayers('app', 'features', 'components', 'theme', 'services/phone'), {
    regex: '^(react|expo|@react-native)',
    message: 'The store knows services only by their interfaces, so that it runs in Node.',
  }),
  restrictAppImports('mobile/src/services/**', banLayers('app', 'features', 'components', 'store')),
  restrictAppImports('mobile/src/theme/**', banLayers('app', 'features', 'components', 'store', 'services')),
  {
    files: ['mobile/src/**'],
    ignores: [...TESTS, 'mobile/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...RAW_DESIGN_VALUES] },
  },
  {
    files: ['mobile/src/app/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'ImportDeclaration, :function', message: 'A route only re-exports a screen from features/.' },
      ],
    },
  },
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
  { files: ['dev/app/{index,phone}.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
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
