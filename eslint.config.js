import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Imports run one way: `files` may import nothing that matches `groups`. */
const barred = (files, groups, ignores = []) => ({
  files,
  ignores,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: groups,
            message: 'Imports run one way; see docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const SERVER = ['**/server/src/**'];
const APP = ['**/app/src/**'];
const ROUTES = ['**/routes', '**/*Routes'];
const appLayers = (...layers) => [
  ...SERVER,
  ...layers.map(layer => `**/${layer}/**`),
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'app/android',
    'app/ios',
    'app/public',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['app/**'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: { ...globals.browser, ...globals.jest } },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        ...[
          'JSXText[value=/\\S|^ +$/]',
          'JSXExpressionContainer > Literal',
        ].map(words => ({
          selector: `JSXElement[openingElement.name.name!='Text'] > ${words}`,
          message:
            'Words outside <Text>, even a space, are an error on a phone.',
        })),
      ],
      // Metro's own way to name an asset or a config module.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  barred(['contract/src/**'], [...SERVER, ...APP]),
  barred(
    ['server/src/**'],
    [...APP, ...ROUTES],
    ['server/src/{app,areas}.ts', '**/routes.ts']
  ),
  barred(['server/src/db/**'], [...APP, ...ROUTES, '**/http/**']),
  barred(['app/src/**'], SERVER),
  barred(
    ['app/src/components/**', 'app/src/hooks/**'],
    appLayers('screens', 'navigation')
  ),
  barred(
    ['app/src/api/**'],
    appLayers('screens', 'navigation', 'components', 'hooks')
  )
);
