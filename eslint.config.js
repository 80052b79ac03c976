const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

const HERMES_MISSING_INTL_APIS = ['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat']

module.exports = defineConfig([
  { ignores: ['backend', 'var', '**/.expo', 'mobile/services/generated'] },
  expoConfig,
  {
    rules: {
      // tsc checks these, and much faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: ['mobile/__tests__/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // react-native-svg deprecates x and y as transforms, but they are also a Rect's coordinates.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-globals': ['error', 'fetch', 'window', 'document', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        { property: 'formatToParts', message: 'Hermes on iOS lacks it for numbers.' },
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Alert', property: 'alert', message: 'Use ConfirmDialog.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
          message: 'Hermes on iOS lacks this option.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'date-fns/locale', 'validator', '@expo/vector-icons'].map((name) => ({
            name,
            message: 'Import by subpath to keep the bundle small.',
          })),
          patterns: [{ group: ['**/dev/**'], message: 'Product code must not import stand-ins.' }],
        },
      ],
    },
  },
])
