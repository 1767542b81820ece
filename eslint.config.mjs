import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importPlugin from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const featureNames = readdirSync(new URL('src/features', import.meta.url));

const importZones = [
  { target: './src', from: ['./dev', './test', './e2e', './server'] },
  { target: './src/shared', from: ['./src/app', './src/features', './src/native'] },
  { target: './src/features', from: ['./src/app', './src/native'] },
  { target: './src/native', from: ['./src/app', './src/features'] },
  ...featureNames.map(name => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`, ...featureNames.map(other => `./${other}/index.ts`)],
    message: 'Import another feature through its index.ts.',
  })),
];

const nativeLibraries = {
  regex:
    '^(react-native-(vision-camera|image-picker|keychain|otp-verify|localize)|@notifee|@sayem314|@dr\\.pogodin|@bam\\.tech|@react-native-documents|@react-native-community)',
  message: 'Only src/native imports a native-only library.',
};

export default defineConfig(
  { ignores: ['server/', 'android/', 'ios/', '**/build/', '**/dist/', '**/*.generated.ts'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'no-undef': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.js', 'test/**', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importPlugin },
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [nativeLibraries] }] },
  },
);
