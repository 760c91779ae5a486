import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'test/**'];

const folders = (names, message) => ({ regex: `(^|/)(${names.join('|')})(/|$)`, message });
const ONE_WAY = 'Imports run one way: navigation → screens → component → theme.';
const OUTSIDE_THE_APP = {
  regex: '^(\\.\\./)+(content|web|bench|scripts|e2e|test)/',
  message: 'The app reads the pack; it imports nothing from the builder or the hosts.',
};

/** One layer of `src/`, and the imports that it may not make. */
const layer = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [OUTSIDE_THE_APP, ...patterns] }] },
});

const STORE_BUT_LAW = {
  regex: '(^|/)store(/(?!law/)|$)',
  message: 'Data arrives here as props. Of the store, only store/law may be imported.',
};
const VIEWS = folders(
  ['navigation', 'screens', 'component', 'theme'],
  'The store imports no view.',
);

const SCREENS = readdirSync(new URL('src/screens', import.meta.url));

/** A screen's folder. `shared` is held to the same rule, so it imports no screen either. */
const screen = (name) =>
  layer(`src/screens/${name}/**`, folders(['navigation'], ONE_WAY), {
    regex: `(\\.\\.|screens)/(${SCREENS.filter((other) => other !== name && other !== 'shared').join('|')})/`,
    caseSensitive: true,
    message: 'No screen imports another. What several need goes in screens/shared or component.',
  });

/** `outside` is how an import leaves store/law. */
const pure = (outside) => ({
  regex: `^(${outside}|react|@react|@redux)`,
  message: 'store/law is pure text logic, shared with the builder.',
});

// Node and Chromium have these, so no test would notice them.
const NOT_IN_HERMES = 'Hermes, the JavaScript engine on phones, lacks this.';

export default defineConfig(
  globalIgnores(['dist', '.cache', 'android', 'ios', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-irregular-whitespace': ['error', { skipRegExps: true, skipTemplates: true }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  layer('src/navigation/**'),
  SCREENS.map(screen),
  layer('src/component/**', folders(['navigation', 'screens'], ONE_WAY), STORE_BUT_LAW),
  layer('src/theme/**', folders(['navigation', 'screens', 'component'], ONE_WAY), STORE_BUT_LAW),
  layer('src/store/**', VIEWS),
  layer('src/store/law/*', pure('\\.\\./')),
  layer('src/store/law/*/**', pure('\\.\\./\\.\\./')),
  {
    files: ['src/**'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}', '**/*.worker.ts', '**/*.node.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'crypto'].map((name) => ({ name, message: NOT_IN_HERMES })),
        ...['window', 'document', 'navigator', 'localStorage', 'Buffer'].map((name) => ({
          name,
          message: 'Phones lack this. Use it in a .web.ts twin.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'RegExp', property: 'escape' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map((banned) => ({ ...banned, message: NOT_IN_HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: NOT_IN_HERMES },
        {
          selector:
            ':matches(NewExpression, CallExpression)[callee.name="RegExp"][arguments.1.value=/v/]',
          message: NOT_IN_HERMES,
        },
      ],
    },
  },
);
