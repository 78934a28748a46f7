const eslint = require('@eslint/js');
const prettier = require('eslint-config-prettier');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** Libraries that need a phone. Each one is imported only by its adapter in src/native/. */
const PHONE_ONLY_LIBRARIES = [
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  '@sayem314/*',
  'onnxruntime-react-native',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-create-thumbnail',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-iap',
  'react-native-image-picker',
  'react-native-legal',
  'react-native-localize',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
  'react-native-video',
  'react-native-vision-camera*',
  'react-native-worklets',
  'react-native-zip-archive',
];

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'scripts'];
const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'hooks'];

/** Forbids `files` to import from `directories` or `libraries`, and from development code. */
function restrictImports(files, directories, libraries = PHONE_ONLY_LIBRARIES) {
  const forbiddenDirectories = [...directories, ...DEVELOPMENT_DIRECTORIES].join('|');
  const patterns = [
    {
      regex: `^(\\.\\.?/)+(src/)?(${forbiddenDirectories})(/|$)`,
      message: 'Imports run one way; see docs/architecture.md.',
    },
  ];
  if (libraries.length > 0) {
    patterns.push({ group: libraries, message: 'Use an adapter from src/native/ via Services.' });
  }
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = typescript.config(
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'screenshots/', 'vendor/'] },
  eslint.configs.recommended,
  typescript.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs['recommended-latest'],
  prettier,
  {
    settings: { react: { version: 'detect' } },
    rules: {
      eqeqeq: 'error',
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-duplicate-imports': 'error',
      'no-nested-ternary': 'error',
      'sort-imports': ['error', { ignoreCase: true, ignoreDeclarationSort: true }],
      'react/prop-types': 'off',
      'react/jsx-curly-brace-presence': 'error',
      'react/no-unescaped-entities': 'off',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}', 'App.tsx'],
    ignores: ['scripts/screenshots/scenarios/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['scripts/**'], rules: { 'no-console': 'off' } },
  { files: ['test/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  restrictImports(['index.js'], [], []),
  restrictImports(['App.tsx', 'src/**'], ['native']),
  restrictImports(['src/{components,hooks}/**'], ['native', 'screens', 'navigation']),
  restrictImports(['src/store/**'], ['native', ...UI_DIRECTORIES]),
  restrictImports(['src/services/**'], ['native', 'store', ...UI_DIRECTORIES]),
  restrictImports(
    ['src/{models,utils,styles,config}/**'],
    ['native', 'store', 'services', ...UI_DIRECTORIES],
  ),
  restrictImports(['src/native/**'], ['store', 'screens', 'navigation'], []),
);
