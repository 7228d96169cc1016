import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const UNTYPED_FILES = ['**/*.test.{ts,tsx}', 'test/**', '**/*.{js,cjs}', 'vitest.config.ts'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', 'backend/src/generated/']),
  js.configs.recommended,
  {
    files: ['mobile/**', 'web/src/**', 'dev/**/*.tsx'],
    extends: [expoConfig],
    // tsc resolves imports, and these rules would parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  typescriptEslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 350],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // Numeric code indexes typed arrays within loop bounds that the type system cannot see.
    files: [
      'core/src/{geometry,matching}/**',
      'backend/src/features/{map-import,map-tiles,places,routing,search}/**',
    ],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  { files: UNTYPED_FILES, extends: [typescriptEslint.configs.disableTypeChecked] },
  {
    files: ['**/*.cjs', 'mobile/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { module: 'writable' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  prettierConfig,
);
