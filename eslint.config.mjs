import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

/** A directory imports only from its own row's directory or from the rows below it. */
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['providers'],
  ['session'],
  ['use-cases'],
  ['sync'],
  ['db', 'api', 'services', 'stores', 'i18n', 'design-system'],
];

const layerZones = APP_LAYERS.flatMap((directories, layerIndex) =>
  directories.map((directory) => ({
    target: `./expo/${directory}`,
    from: APP_LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((otherDirectory) => otherDirectory !== directory)
      .map((otherDirectory) => `./expo/${otherDirectory}`),
  })),
);

const workspaceZones = [
  { target: ['./core', './expo', './server'], from: ['./dev', './test', './bench'] },
  { target: ['./core', './server'], from: './expo' },
  { target: ['./core', './expo'], from: './server' },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

export default defineConfig(
  globalIgnores(['**/.expo', '**/.build', '**/dist', '**/migrations', 'expo/ios', 'expo/android']),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        // A workspace is a symlink in node_modules, and the zones match only its real path.
        node: { preserveSymlinks: false },
        typescript: { project: 'tsconfig.json' },
      },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: 'tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...workspaceZones] }],
    },
  },
  {
    files: ['core/**', 'expo/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import a subpath: the package index adds every module to the bundle.',
          })),
        },
      ],
    },
  },
);
