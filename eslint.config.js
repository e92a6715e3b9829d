const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Directories of src/ by layer. A directory imports only from its own layer and those below. */
const LAYERS = [
  ['app'],
  ['launch', 'recording', 'scripts', 'settings', 'takes'],
  ['components', 'services', 'storage'],
  ['i18n', 'theme'],
  ['analysis', 'prompter'],
  ['lib'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run downward. See docs/architecture.md.',
}));

const boundaryZones = [
  {
    target: './src',
    from: ['./benchmarks', './dev', './e2e', './test'],
    message: 'The app imports no development code.',
  },
  {
    target: [...LAYERS.flat(), './src/register-app.tsx'],
    from: './src/device',
    message: 'Only index.ts imports src/device. Use Services.',
  },
  {
    target: './src/device',
    from: './src',
    except: ['./device', './services', './storage', './analysis', './lib'],
    message: 'src/device imports only services, storage, analysis and lib.',
  },
];

const COLOR_PATTERN = /^(#[0-9a-fA-F]{3,8}$|rgba?\()|\[#[0-9a-fA-F]{3,8}\]/;

const RAW_COLOR = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Use a role from src/theme/roles.ts instead of a color literal.',
};

const ENVIRONMENT_SWITCHES = [
  "Identifier[name='__DEV__']",
  "MemberExpression[object.name='process'][property.name='env']",
  "BinaryExpression[left.property.name='OS'][right.value='web']",
  "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
].map((selector) => ({
  selector,
  message: 'src/ has no environment switch. Pass the difference in through Services.',
}));

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'dev/public', 'ios', 'android', 'screenshots'] },
  expoConfig,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['tailwind.config.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
      'no-restricted-syntax': ['error', RAW_COLOR, ...ENVIRONMENT_SWITCHES],
    },
  },
  {
    files: ['src/theme/roles.ts'],
    rules: { 'no-restricted-syntax': ['error', ...ENVIRONMENT_SWITCHES] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/components/ui/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal', 'Pressable', 'Text', 'TextInput', 'TouchableOpacity'],
          message: 'Use a primitive from src/components/ui.',
        },
      ],
    },
  },
  {
    files: ['src/{analysis,prompter,lib}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|nativewind|zustand)',
              message: 'Pure modules import no framework.',
            },
          ],
        },
      ],
    },
  },
]);
