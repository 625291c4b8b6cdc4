const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18nextPlugin = require('eslint-plugin-i18next');

const PRODUCTION_FILES = ['index.tsx', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/__tests__/**', 'e2e/**/*.spec.ts'];

// A layer may import only the layers after it.
const LAYERS = [
  'app',
  'src/watch',
  'src/components',
  'src/hooks',
  'src/store',
  'src/storage',
  'src/services',
  'src/theme',
  'src/i18n',
  'src/logic',
];

const layerZones = LAYERS.map((layer, layerIndex) => ({
  target: `./${layer}`,
  from: ['dev', 'e2e', 'scripts', ...LAYERS.slice(0, layerIndex)].map((path) => `./${path}`),
}));

// Node and browsers have these members, so tests would not reveal that Hermes lacks them.
const MISSING_HERMES_MEMBERS = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((member) => ({ ...member, message: 'Hermes does not implement it.' }));

const RESTRICTED_SYNTAX = [
  {
    selector:
      'Property[key.name=/^(signDisplay|notation)$/], Property[key.name="style"][value.value="unit"]',
    message: 'Hermes on iOS does not implement this Intl.NumberFormat option correctly.',
  },
  {
    selector: 'Identifier[name="__DEV__"], BinaryExpression > Literal[value="web"]',
    message: 'Pass development and browser behaviour in from dev/ through Services.',
  },
  {
    selector: 'JSXOpeningElement[name.name=/Text$/] > JSXAttribute[name.name="aria-live"]',
    message: 'Use LiveText; Text ignores aria-live on a phone.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'test-results/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      // The compiler checks these, and the rules parse every imported package to do it again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    plugins: { i18next: i18nextPlugin },
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-properties': ['error', ...MISSING_HERMES_MEMBERS],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import from lucide-react-native/icons/<name>; the index bundles every icon.',
        },
        {
          name: 'd3-array',
          importNames: ['median', 'quantile'],
          message: 'Use quantileSorted; on Hermes, Float64Array.from ignores their generator.',
        },
        {
          name: 'react-native-reanimated',
          importNames: ['useAnimatedProps'],
          message: 'Animate a view; Android redraws an animated SVG on the thread of the sensors.',
        },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[tT]itle', 'accessibilityHint', 'message', 'placeholder'],
          },
          callees: { exclude: ['translate', 'format.*', 'router\\..*'] },
        },
      ],
    },
  },
]);
