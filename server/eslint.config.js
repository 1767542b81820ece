import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const devAndTestCode = {
  regex: '^(\\.\\./)+(dev|test)/',
  message: 'src/ must not import dev/ or test/.',
};
const featureInternals = {
  regex: '^\\.\\./[^./]+/(?!(index|tables)\\.js$)',
  message: 'Import another feature through its index.ts, or its tables.ts for a foreign key.',
};

export default defineConfig(
  { ignores: ['dist/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      ...restrictImports(devAndTestCode),
    },
  },
  {
    files: ['src/features/*/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: restrictImports(devAndTestCode, featureInternals),
  },
);
