// Lints the app. The server has its own configuration.

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';
import { hermesRules } from './packages/mobile/eslint/hermesRules.mjs';
import { importConfigs } from './packages/mobile/eslint/importConfigs.mjs';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['packages/server', '**/build', '**/android', '**/ios']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['packages/mobile/{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [
      typescriptEslint.configs.recommendedTypeCheckedOnly,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['packages/mobile/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: hermesRules,
  },
  {
    files: ['packages/mobile/dev/standIns/**'],
    // They implement asynchronous interfaces on synchronous browser APIs.
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  importConfigs
);
