import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'playwright*.config.ts'];
const SCRIPT_FILES = ['**/*.{js,mjs}', '**/vite.config.*'];

const DEVELOPMENT_CODE = {
  regex: '^\\.\\.?/(.*/)?(dev|test)/',
  message: 'Production code does not import dev/ or test/.',
};
const FIREBASE = {
  regex: '^firebase(/|$)',
  message: 'Only src/services imports firebase.',
};
const DEVICE_LIBRARIES = {
  regex:
    '^(react-native-(maps|vision-camera|nitro-.*|pdf|blob-util|share|image-picker|webview|keychain)|@dr.pogodin/.*|@react-native-community/(geolocation|netinfo))$',
  message: 'Only src/device/native imports device libraries.',
};
const NATIVE_ADAPTERS = {
  regex: 'device/native',
  message: 'Only an entry point imports the native adapters.',
};
const MODULES = {
  regex: '^@/modules/',
  message: 'Shared layers do not import feature modules.',
};
const PLATFORM_CODE = {
  regex: '^(react|firebase|node:|@/)',
  message: 'domain/ has no I/O, React or Firebase.',
};
const APP_CODE = {
  regex: '^(@/|react-native)',
  message: 'The server and the console share only domain/ with the app.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'build',
    'coverage',
    'functions/lib',
    'dev/functions/lib',
  ]),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
    },
  },
  restrictImports(['index.js'], []),
  restrictImports(['src/**'], [FIREBASE, DEVICE_LIBRARIES, NATIVE_ADAPTERS]),
  restrictImports(
    ['src/{components,hooks,theme}/**'],
    [FIREBASE, DEVICE_LIBRARIES, NATIVE_ADAPTERS, MODULES],
  ),
  restrictImports(
    ['src/services/**'],
    [DEVICE_LIBRARIES, NATIVE_ADAPTERS, MODULES],
  ),
  restrictImports(['src/device/native/**'], [FIREBASE, MODULES]),
  restrictImports(['domain/**'], [PLATFORM_CODE]),
  restrictImports(['functions/**', 'console/**'], [APP_CODE]),
  {
    // Node and Chromium have these and Hermes does not, so no test would catch them.
    files: ['src/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'TextDecoder', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
      ],
    },
  },
  {
    files: [...TEST_FILES, ...SCRIPT_FILES],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
