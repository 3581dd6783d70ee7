import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const views = ['shell', 'screens', 'navigation', 'components', 'theme'];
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
          message: 'Imports point one way: shell, screens, store, features, device, core.',
        })),
      },
    ],
  },
});
const inApp = (names) => names.map((name) => `app/src/${name}/**`);
const server = '(^|/)\\.\\./server/';

const WORDED_PROPS =
  '/^(aria-label|accessibilityHint|label|title|message|detail|placeholder|.+Label|.+Message)$/';
const anyText = (pattern) =>
  `:matches(Literal[value=${pattern}], TemplateElement[value.raw=${pattern}])`;
const HOUSE_RULES = {
  'Words go in the catalogue: use t().': [
    'JSXText[value=/[A-Za-z]{2}/]',
    `JSXAttribute[name.name=${WORDED_PROPS}] > Literal[value=/[A-Za-z]/]`,
    `Property[key.name=${WORDED_PROPS}] > Literal.value[value=/[A-Za-z]/]`,
    `CallExpression[callee.name='showToast'] > Literal`,
    // A sentence, unless it is an error's message for developers.
    `${anyText('/^[A-Z][a-z’]+ [a-z]/')}:not(NewExpression[callee.name=/Error$/] *)`,
  ],
  'The language is not known while a module loads: call t() in a function.': [
    "CallExpression[callee.name='t']:not(:function *)",
  ],
};

const noSilentCatch = {
  create: ({ report, sourceCode }) => ({
    "CallExpression[callee.property.name='catch'] > ArrowFunctionExpression"(node) {
      if (!/^(\{\s*\}|undefined)$/.test(sourceCode.getText(node.body))) return;
      report({
        node,
        message: 'Handle it, use logged(), or say in the handler why it is harmless.',
      });
    },
  }),
};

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
  {
    files: ['app/src/**'],
    ignores: [...tests, 'app/src/messages/en/**', '**/bundledCredits.ts'],
    plugins: { 'import-x': importX, house: { rules: { 'no-silent-catch': noSilentCatch } } },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: 'app/tsconfig.json',
          extensions: ['.native.ts', '.ts', '.tsx'],
        }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'house/no-silent-catch': 'error',
      'no-restricted-syntax': [
        'error',
        ...Object.entries(HOUSE_RULES).flatMap(([message, selectors]) =>
          selectors.map((selector) => ({ selector, message })),
        ),
      ],
    },
  },
  forbid(inApp(['shell']), server),
  forbid(inApp(['screens']), server, appFolders(['shell'])),
  forbid(inApp(['navigation', 'components', 'theme']), server, appFolders(['shell', 'screens'])),
  forbid(inApp(['store']), server, appFolders(views)),
  forbid(inApp(features), server, appFolders([...views, 'store'])),
  forbid(inApp(['playback']), server, appFolders([...views, 'store']), '^react'),
  forbid(inApp(['device']), server, appFolders([...views, 'store', ...features])),
  forbid(inApp(['messages', 'failures']), server, appFolders([...views, 'store', ...features])),
  forbid(['server/**'], '^@/', '/app/src/'),
  forbid(['core/**'], '^@/', '^\\.\\./', '^node:', '^react'),
);
