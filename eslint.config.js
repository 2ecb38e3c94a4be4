import { readFileSync } from 'node:fs';
import js from '@eslint/js';
import { importX, createNodeResolver } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** Keeps the folders in `targets` from importing those in `sources`. */
const forbid = (root, targets, sources, message) => ({
  target: targets.map((folder) => `${root}/${folder}`),
  from: sources.map((folder) => `${root}/${folder}`),
  message,
});

const appDirection = 'Imports run one way: scenes → queries → services → platform.';
const apiDirection = 'Imports run one way: controllers or jobs → services → models and gateways.';
const zones = [
  forbid('.', ['app/src'], ['api'], 'The app reaches the API over HTTP. Shared rules belong in domain/.'),
  forbid('.', ['api/src'], ['app/src'], 'Shared rules belong in domain/.'),
  forbid('app/src', ['queries'], ['scenes', 'navigation'], appDirection),
  forbid('app/src', ['services'], ['scenes', 'navigation', 'components', 'queries'], appDirection),
  forbid('app/src', ['platform'], ['scenes', 'navigation', 'queries', 'services'], appDirection),
  forbid('app/src', ['components', 'icons', 'utils'], ['scenes', 'navigation', 'queries', 'services'], 'Shared views take props only.'),
  forbid('app/src', ['scenes', 'navigation'], ['services/network/http.js'], 'Scenes call the API through a hook in queries/.'),
  forbid('api/src', ['controllers'], ['models', 'db', 'gateways'], 'A controller parses, calls one service and replies.'),
  forbid('api/src', ['services', 'jobs', 'commands', 'http'], ['db/sql.js'], 'SQL belongs in models/.'),
  forbid('api/src', ['jobs'], ['controllers', 'middleware'], apiDirection),
  forbid('api/src', ['services'], ['controllers', 'middleware', 'jobs'], apiDirection),
  forbid('api/src', ['models', 'db', 'gateways'], ['controllers', 'middleware', 'jobs', 'services'], apiDirection),
];

// React Native's entry point is Flow and CommonJS, so `import-x/named` cannot read it, and Metro bundles a wrong name without a word.
const reactNativeEntry = readFileSync(new URL('node_modules/react-native/index.js', import.meta.url), 'utf8');
const reactNativeExports = [...reactNativeEntry.matchAll(/^ {2}get (\w+)\(/gm)].map(([, name]) => name);
const reactNativeImports = {
  name: 'react-native',
  allowImportNames: reactNativeExports.filter((name) => name !== 'Alert'),
  message: 'Either React Native has no such export, or it does nothing in a browser (Alert).',
};

const nativeOnlyModules = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    'react-native-blob-util',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-share',
  ],
  message: 'A native module belongs in platform/, beside its .web.js twin.',
};

const restrictImports = (paths, patterns = []) => ({ 'no-restricted-imports': ['error', { paths: [reactNativeImports, ...paths], patterns }] });

const readonly = (names) => Object.fromEntries(names.split(/\s+/).map((name) => [name, 'readonly']));

// What both Hermes (with React Native's polyfills) and browsers have.
const phoneGlobals = readonly(`__DEV__ AbortController AbortSignal Blob File FileReader FormData Headers Request Response TextEncoder URL
  URLSearchParams WebSocket XMLHttpRequest atob btoa cancelAnimationFrame cancelIdleCallback clearInterval clearTimeout console fetch
  performance process queueMicrotask requestAnimationFrame requestIdleCallback require setInterval setTimeout`);

// Node, and so Jest, has these, and the phone does not.
const notOnHermes = [
  { property: 'toSorted' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['timeout', 'any'].map((property) => ({ object: 'AbortSignal', property })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes lacks it.' }));

const colour = String.raw`/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\b|\b(rgb|hsl)a?\(|(^|color: *)(white|black|red|green|blue|gr[ae]y)(;|$)/i`;
const colourMessage = 'Colours come from the theme (utils/theme.js).';

// A phone refuses text in any other element, and a browser shows it.
const notText = 'JSXElement[openingElement.name.name!=/(Text|Notice)$/]';
const textValue = ':matches(Literal[raw=/^[\'"\\d]/], TemplateLiteral)';
const strayText = [
  String.raw`${notText} > JSXText[value=/\S|^ +$/]`,
  `${notText} > JSXExpressionContainer > ${textValue}`,
  `${notText} > JSXExpressionContainer > :matches(ConditionalExpression, LogicalExpression) > ${textValue}`,
].map((selector) => ({ selector, message: 'Text belongs inside <Text>.' }));

export default [
  { ignores: ['data/', 'app/android/', 'app/ios/', 'app/web/dist/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver()] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': ['error', { destructuring: 'all' }],
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import-x/no-unresolved': 'error',
    },
  },
  {
    ignores: ['app/src/**', 'domain/*.js'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  {
    files: ['**/*.cjs', 'app/*.config.js', 'app/test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['domain/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\./|(zod|dayjs|punycode\\.js)(/|$))', message: 'The domain imports only zod, dayjs and punycode.js.' }] },
      ],
    },
  },
  {
    // The installed server has none of the development packages.
    files: ['api/src/**', 'bin/**'],
    rules: { 'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: ['app/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: {
      react: { version: 'detect' },
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.json'], mainFields: ['module', 'main'] })],
      'import-x/ignore': ['node_modules/react-native/'],
    },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-duplicate-props': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['app/src/**', 'app/index.js'],
    languageOptions: { globals: phoneGlobals },
    rules: restrictImports([], [nativeOnlyModules]),
  },
  {
    files: ['app/src/**', 'domain/*.js'],
    ignores: ['**/*.web.js'],
    rules: { 'no-restricted-properties': ['error', ...notOnHermes] },
  },
  {
    files: ['app/src/services/**'],
    rules: restrictImports([{ name: 'react', message: 'Services hold no React. Hooks belong in queries/.' }], [nativeOnlyModules]),
  },
  {
    files: ['app/src/platform/**'],
    rules: restrictImports([]),
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/utils/theme.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${colour}]`, message: colourMessage },
        { selector: `TemplateElement[value.raw=${colour}]`, message: colourMessage },
        ...strayText,
      ],
    },
  },
  {
    // Browser tests and benchmarks pass functions to the page.
    files: ['app/src/**/*.web.js', 'app/web/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['app/test/**'],
    languageOptions: { globals: { ...globals.jest, ...readonly('backend setDeviceTimeZone') } },
  },
];
