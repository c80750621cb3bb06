import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// A layer may import only from the layers after it.
const layers = [
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['native'],
  ['services'],
  ['api'],
  ['domain'],
  ['types'],
  ['i18n', 'theme', 'config', 'utils', 'assets'],
].map((names) => names.map((name) => `./src/${name}`));

const layerZones = layers.slice(1).map((target, index) => ({
  target,
  from: layers.slice(0, index + 1).flat(),
  message: 'A layer may import only from the layers below it.',
}));

const boundaryZones = [
  {
    target: layers.flat().filter((path) => path !== './src/native'),
    from: './src/native',
    message: 'Only index.js imports src/native.',
  },
  {
    target: './src/components/ui',
    from: ['./src/domain', './src/stores', './src/services', './src/api'],
    message: 'components/ui has no domain knowledge.',
  },
  { target: './src', from: ['./dev', './test', './scripts'], message: 'src ships without tooling code.' },
];

const browserModules = ['react-dom*', 'react-native-web*'];
const nativeModules = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'react-native-config',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
];

const testFiles = ['**/*.test.*', 'test/**'];

export default defineConfig(
  { ignores: ['android', 'ios', 'dist', '.cache', 'coverage', 'src/assets'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    files: ['**/*.{js,mjs,mts}', ...testFiles],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
    },
  },
  {
    files: ['src/**'],
    ignores: testFiles,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
      'no-restricted-imports': ['error', { patterns: [...browserModules, ...nativeModules] }],
      'no-restricted-globals': [
        'error',
        { name: 'URL', message: "React Native's URL returns incorrect hostname values." },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'PluralRules', message: 'Hermes has no Intl.PluralRules.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes has no Intl.RelativeTimeFormat.' },
        { object: 'z', property: 'url', message: "z.url() relies on React Native's incorrect URL." },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
          message: 'NativeWind discards a function-valued style prop on Android and iOS.',
        },
      ],
    },
  },
  { files: ['src/native/**'], rules: { 'no-restricted-imports': ['error', { patterns: browserModules }] } },
);
