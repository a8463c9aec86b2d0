const fs = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each layer may import only those after it. */
const LAYERS = [
  'shell',
  'features',
  'components',
  'hooks',
  'contexts',
  'services',
  'ports',
  'domain',
  'i18n',
  'constants',
];
/** These implement ports, and only an entry point imports them. */
const ADAPTERS = ['data', 'device'];
const FEATURES = fs.readdirSync(path.join(__dirname, 'src/features'));
const TESTS = ['**/*.test.*', 'test/**', 'e2e/**', 'bench/**', 'playwright.config.ts'];

const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);

const zones = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: inSrc([...LAYERS.slice(0, index), ...ADAPTERS]),
  })),
  { target: inSrc(ADAPTERS), from: inSrc(LAYERS.slice(0, LAYERS.indexOf('ports'))) },
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`, ...FEATURES.map((other) => `./${other}/index.ts`)],
    message: 'Reach another feature through its index.ts.',
  })),
  { target: ['./src', './modules', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
];

const notOnHermes = 'This works in Node and Chromium, but not on Hermes.';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'test-results'] },
  expo,
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // TypeScript checks these itself, and they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-console': 'error',
      // Reports what would make React Compiler skip a component.
      'react-hooks/todo': 'error',
    },
  },
  {
    files: ['src/**', 'modules/**/*.ts', 'index.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'crypto',
        'window',
        'document',
        'navigator',
        'localStorage',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'Segmenter', 'formatToParts', 'toLocaleString'].map(
          (property) => ({
            property,
            message: notOnHermes,
          }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[property.name='NumberFormat']:not(CallExpression[arguments.0.raw=/^[\\d.]+$/] *)",
          message: 'Hermes cannot format a bigint. Use domain/amounts/display.',
        },
      ],
    },
  },
]);
