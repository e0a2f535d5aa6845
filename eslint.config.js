const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const { resolve } = require('node:path');

/** A directory of src/ imports only the directories after it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'queries',
  'theme',
  'locales',
  'stores',
  'services',
  'api',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));

const TEXT_PROPS =
  '/^(title|subtitle|label|message|placeholder|aria-label|accessibilityLabel|accessibilityHint)$/';
const TRANSLATION_MESSAGE = 'Interface text belongs in src/locales; read it with useTranslation.';

module.exports = defineConfig([
  { ignores: ['**/build', '**/.expo', 'android', 'ios', 'server', 'src/api/schema.ts'] },
  expoConfig,
  {
    // dev/ has a package.json of its own but uses the root's packages.
    settings: { 'import/external-module-folders': [resolve('node_modules')] },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*', '**/*.json'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ['./src', './index.ts'], from: './dev' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{app,components,features}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z\\u0900-\\u097F]/]', message: TRANSLATION_MESSAGE },
        {
          selector: `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=/./]`,
          message: TRANSLATION_MESSAGE,
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours belong in src/theme.',
        },
        {
          selector: 'Property[key.name="fontSize"] > Literal',
          message: 'Font sizes belong in src/theme.',
        },
      ],
    },
  },
]);
