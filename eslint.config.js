const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const APP_SOURCE = ['index.ts', '{app,components,lib,theme}/**/*.{ts,tsx}'];
const DEV_SOURCE = ['dev/**/*.{ts,tsx}'];
const SERVER_SOURCE = ['server/{src,dev}/**/*.ts'];
const COLOR_SOURCES = ['theme/**', '**/illustrations/**', '**/*{Illustration,Logo}.tsx'];

const featureNames = readdirSync(path.join(__dirname, 'app'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== 'navigation')
  .map((entry) => entry.name);

const importZones = [
  ...featureNames.map((featureName) => ({
    target: `app/${featureName}`,
    from: 'app',
    except: [featureName, 'navigation'],
    message: 'Features reach each other by navigation. Move shared code to components/ or lib/.',
  })),
  { target: ['components', 'lib', 'theme'], from: 'app' },
  { target: 'theme', from: 'components' },
  {
    target: ['index.ts', 'app', 'components', 'lib', 'theme'],
    from: ['dev', 'e2e', '__tests__', 'server'],
  },
  { target: 'server/src', from: ['server/dev', 'server/test', 'server/bench'] },
];

const packageRootImports = [
  {
    regex: '^@expo/vector-icons$|^@expo-google-fonts/[^/]+$',
    allowTypeImports: true,
    message: 'The package root bundles every font. Import one icon set or weight by its own path.',
  },
];
const rawTextImports = [
  {
    regex: '^react-native(-gesture-handler)?$',
    importNames: ['Text', 'TextInput'],
    allowTypeImports: true,
    message: 'Use Text or TextInput from @/components, which apply the theme.',
  },
];
const navigationImports = [
  {
    regex: '^(@/app|\\.\\.(/\\.\\.)*)/navigation(/|$)',
    allowTypeImports: true,
    allowImportNamePattern: '^use[A-Z]',
    message: 'The navigator imports the features, so a feature may use only its types and hooks.',
  },
];

// Node and Chromium have these APIs, so no test would catch their use.
const unsupportedHermesApis = [
  'MemberExpression[object.name="Intl"][property.name=/^(RelativeTimeFormat|PluralRules|ListFormat|DisplayNames|Segmenter|Locale|DurationFormat)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.callee.property.name="NumberFormat"][property.name="formatToParts"]',
].map((selector) => ({ selector, message: 'Hermes does not implement this API.' }));
const webBranches = [
  ':matches(BinaryExpression[left.property.name="OS"], SwitchCase) > Literal[value="web"]',
  'CallExpression[callee.property.name="select"] Property[key.name="web"]',
].map((selector) => ({ selector, message: 'Browser-specific code belongs in dev/.' }));
const colorLiterals = [
  'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i]',
  'TemplateElement[value.raw=/^(rgb|hsl)a?\\(/]',
].map((selector) => ({ selector, message: 'Take colours from the theme.' }));

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns: patterns.flat() }] };
}

function restrictSyntax(...selectors) {
  return { 'no-restricted-syntax': ['error', ...selectors.flat()] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,.expo,coverage}/',
    '{ios,android,test-results,playwright-report}/',
    'lib/api/schema.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules), {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    }),
  },
  {
    // These rules parse every imported package, and TypeScript already reports what they find.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: [...APP_SOURCE, ...DEV_SOURCE, ...SERVER_SOURCE],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: DEV_SOURCE,
    rules: { ...restrictImports(packageRootImports), ...restrictSyntax(unsupportedHermesApis) },
  },
  {
    files: APP_SOURCE,
    plugins: { i18next },
    rules: {
      ...restrictImports(packageRootImports, rawTextImports),
      ...restrictSyntax(unsupportedHermesApis, webBranches, colorLiterals),
      'no-restricted-globals': [
        'error',
        ...[
          'alert',
          'document',
          'localStorage',
          'location',
          'navigator',
          'sessionStorage',
          'window',
        ],
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'should-validate-template': true,
          'jsx-attributes': {
            include: [
              '(accessibilityLabel|accessibilityHint|aria-label|aria-valuetext)',
              '(label|title|subtitle|description|message|placeholder|hint|\\w+(Label|Title))',
            ],
          },
          'object-properties': { include: ['(label|title|description|message)'] },
          callees: { include: ['alert', 'announceForAccessibility'] },
          // Text without letters (a template's `\n` included) and the product name need no translation.
          words: { exclude: [/^(\\n|\P{L})*$/u, 'Turna'] },
        },
      ],
    },
  },
  {
    files: COLOR_SOURCES,
    ignores: ['{__tests__,dev,server}/**'],
    rules: restrictSyntax(unsupportedHermesApis, webBranches),
  },
  {
    files: featureNames.map((featureName) => `app/${featureName}/**`),
    rules: restrictImports(packageRootImports, rawTextImports, navigationImports),
  },
  {
    files: ['components/Text.tsx', 'components/TextInput.tsx'],
    rules: restrictImports(packageRootImports),
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: ['server/src/{config,main,cli/main}.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Read settings from the validated config.' },
      ],
    },
  },
  {
    // Neither runs React or Metro; Playwright's fixture callback is named `use`.
    files: ['server/**', 'e2e/**', 'scripts/**'],
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    // jest.mock() factories are hoisted above imports, so they load modules with require().
    files: ['__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
