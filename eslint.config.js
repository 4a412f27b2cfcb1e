const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const forbid = (files, ...group) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: ['**/dev/**', '**/test/**', ...group],
            message: 'Imports point one way: see docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['.cache', '.expo', 'dist', 'android', 'ios'] },
  expo,
  { rules: { 'no-console': 'error' }, files: ['app/**', 'src/**'] },
  // The type checker covers these, and they parse all of node_modules to find out.
  {
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  // Edge Functions run on Deno, which resolves npm: specifiers itself.
  {
    files: ['supabase/functions/**/*.ts'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^npm:'] }] },
  },
  forbid(['app/**', 'src/components/**'], '@supabase/*'),
  forbid(['src/hooks/**'], '@supabase/*', '@/components/*'),
  forbid(['src/stores/**'], '@supabase/*', '@/components/*', '@/hooks/*'),
  forbid(['src/device/**'], '@supabase/*', '@/components/*', '@/hooks/*', '@/stores/*'),
  forbid(
    ['src/lib/**'],
    '@/components/*',
    '@/hooks/*',
    '@/stores/*',
    '@/device/*',
    'react',
    'react-native*',
    'expo',
    'expo-*',
  ),
]);
