import js from '@eslint/js'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'

const TESTS = ['**/*.test.js', '**/testing/**']
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] })

const notBackend = { regex: '(^|/)backend/', message: 'The app never imports the backend.' }
const notMobile = { regex: '(^|/)mobile/', message: 'The backend never imports the app.' }
const onlyShared = { regex: '^[^.]|/(backend|mobile)/', message: 'shared/ imports only itself.' }
const notIo = {
  regex: '^(axios|expo-sqlite)|/api/client|/storage/database',
  message: 'Components reach the network and storage through hooks.',
}
const notStores = { regex: '/(db|feeds)/', message: 'A route calls a service.' }
const notRules = { regex: '/(services|routes|feeds)/', message: 'Stores hold no rules.' }

export default [
  { ignores: ['**/dist', '**/.expo', '.cache', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { ignores: ['shared/**', 'mobile/{app,src}/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.node } },
  {
    files: ['**/*.web.js', 'e2e/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['mobile/**/*.screen.test.js', 'mobile/testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['shared/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports(onlyShared),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'shared/ has no clock.' },
      ],
    },
  },
  { files: ['backend/**'], rules: forbidImports(notMobile) },
  { files: ['backend/routes/**'], ignores: TESTS, rules: forbidImports(notMobile, notStores) },
  { files: ['backend/db/**'], ignores: TESTS, rules: forbidImports(notMobile, notRules) },
  {
    files: ['mobile/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        process: 'readonly',
        require: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['mobile/{app,src}/**/*.js'],
    ignores: [...TESTS, 'mobile/src/config/theme.js'],
    rules: {
      ...forbidImports(notBackend),
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours belong in the theme.',
        },
        { selector: 'MemberExpression[property.name="toSorted"]', message: 'Hermes has no toSorted.' },
      ],
    },
  },
  { files: ['mobile/{app,src/components}/**/*.js'], ignores: TESTS, rules: forbidImports(notBackend, notIo) },
]
