const expo = require('eslint-config-expo/flat')
const globals = require('globals')

const forbid = (files, group, message, ignores = []) => ({
  files,
  ignores: ['**/*.test.*', ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
})

module.exports = [
  { ignores: ['dist', 'ios', 'android', '.expo', 'test-results', '**/*.generated.ts'] },
  ...expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'no-empty': 'error',
      // tsc checks these, many times faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,src,cli}/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Metro finds an asset through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(ttf|otf|m4b|epub)$'] }],
    },
  },
  forbid(['src/**'], ['**/app/**', '@test/*'], 'Source imports neither routes nor tests.'),
  forbid(
    ['src/{ui,lib,platform,storage}/**'],
    ['@/*', '!@/ui', '!@/lib', '!@/platform', '!@/storage'],
    'Shared code knows no feature.',
  ),
  forbid(
    ['src/epub/**', 'src/alignment/aligner/**', 'cli/**'],
    ['react', 'react-native*', 'expo*', '@/ui', '@/platform', '@/storage'],
    'This logic also runs on the command line.',
  ),
  {
    files: ['*.js', '{scripts,plugins,targets,test,bench}/**', '**/*.test.*'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['{test,bench}/**', '**/*.test.*'],
    // Jest's mock factories need require(), and Playwright names a fixture's callback "use".
    rules: { '@typescript-eslint/no-require-imports': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]
