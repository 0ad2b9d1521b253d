import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Matches a relative import that passes through one of `directories`. */
const matchDirectories = (directories, message) => ({
  regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`,
  message,
});

const NO_DEV_OR_TEST = {
  regex: '^((\\.\\./)+|@crewstamp/)(dev|test)(/|$)',
  message: 'The product must not import dev/ or test/.',
};
const NO_BACKEND = {
  regex: '^((\\.\\./)+|@crewstamp/)backend(/|$)',
  message: 'Only dev/ and test/ may import the backend.',
};
const NO_FRONTEND = {
  regex: '^((\\.\\./)+|@crewstamp/)frontend(/|$)',
  message: 'Only dev/ and test/ may import the frontend.',
};
const NO_REACT = {
  regex: '^react(-dom|-i18next)?$',
  message: 'This layer must run without React.',
};
const NO_SQLITE = { regex: '^better-sqlite3$', message: 'SQL belongs in backend/src/data/.' };

const NO_FULL_ICON_FONT = {
  regex: '^react-native-paper$',
  importNamePattern:
    '^(Appbar|BottomNavigation|Checkbox|Chip|DataTable|List|RadioButton|Searchbar)$',
  message: 'This component loads the whole icon font. Use frontend/components/.',
};
const NO_NAMED_THEMES = {
  regex: '^react-native-paper$',
  importNamePattern: '^MD3(Light|Dark)Theme$',
  message: "This export defeats Paper's Babel plugin and bundles all of Paper. Use DefaultTheme.",
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [NO_DEV_OR_TEST, NO_FULL_ICON_FONT, NO_NAMED_THEMES, ...patterns] },
    ],
  },
});

export default defineConfig([
  globalIgnores(['**/{dist,dist-native,generated,.expo,.data,test-results}/', 'data/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // The compiler checks these, and they parse every imported package.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },

  restrictImports(
    ['core/**/*.ts'],
    [
      NO_BACKEND,
      NO_FRONTEND,
      NO_REACT,
      { regex: '^(node:|react-native|expo)', message: 'core/ performs no I/O.' },
    ],
  ),

  restrictImports(['backend/**/*.ts'], [NO_FRONTEND, NO_SQLITE]),
  restrictImports(
    ['backend/src/{controllers,views}/**/*.ts'],
    [NO_FRONTEND, NO_SQLITE, matchDirectories(['data'], 'Controllers call services.')],
  ),
  restrictImports(
    ['backend/src/services/**/*.ts'],
    [
      NO_FRONTEND,
      NO_SQLITE,
      matchDirectories(['controllers', 'commands'], 'Services import only data/ and core/.'),
    ],
  ),
  restrictImports(
    ['backend/src/data/**/*.ts'],
    [
      NO_FRONTEND,
      matchDirectories(
        ['controllers', 'commands', 'services', 'views'],
        'data/ imports only core/.',
      ),
    ],
  ),

  restrictImports(['frontend/**/*.{ts,tsx}'], [NO_BACKEND]),
  restrictImports(
    ['frontend/app/**/*.{ts,tsx}'],
    [
      NO_BACKEND,
      {
        ...matchDirectories(['services'], 'Screens get data through hooks/.'),
        allowTypeImports: true,
      },
    ],
  ),
  restrictImports(
    ['frontend/components/**/*.{ts,tsx}'],
    [
      NO_BACKEND,
      {
        ...matchDirectories(['app', 'services'], 'Components get data through props or hooks/.'),
        allowTypeImports: true,
      },
    ],
  ),
  restrictImports(
    ['frontend/hooks/**/*.{ts,tsx}'],
    [
      NO_BACKEND,
      {
        ...matchDirectories(['app', 'components'], 'Hooks must not import screens or components.'),
        allowTypeImports: true,
      },
    ],
  ),
  restrictImports(
    ['frontend/services/**/*.ts'],
    [
      NO_BACKEND,
      NO_REACT,
      matchDirectories(
        ['app', 'components', 'contexts', 'hooks'],
        'Services must not import the UI.',
      ),
    ],
  ),
]);
