import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const views = ['screens', 'navigation', 'components', 'theme'];
const features = ['playback', 'quran', 'library', 'downloads', 'study', 'community'];
const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**'];

const appFolders = (names) => `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`;
const forbid = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: patterns.map((regex) => ({
          regex,
          message: 'Imports point one way: screens, store, features, device, core.',
        })),
      },
    ],
  },
});
const inApp = (names) => names.map((name) => `app/src/${name}/**`);
const server = '(^|/)\\.\\./server/';

export default ts.config(
  { ignores: ['dist', 'data', 'test-results', 'app/{android,ios,.expo,assets}'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['app/**'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: globals.jest },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro finds assets, and Jest its mocks, through require().
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  forbid(inApp(['screens', 'navigation']), server),
  forbid(inApp(['components', 'theme']), server, appFolders(['screens'])),
  forbid(inApp(['store']), server, appFolders(views)),
  forbid(inApp(features), server, appFolders([...views, 'store'])),
  forbid(inApp(['playback']), server, appFolders([...views, 'store']), '^react'),
  forbid(inApp(['device']), server, appFolders([...views, 'store', ...features])),
  forbid(['server/**'], '^@/', '/app/src/'),
  forbid(['core/**'], '^@/', '^\\.\\./', '^node:', '^react'),
);
