const javascript = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const importSort = require('eslint-plugin-simple-import-sort');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.*', '**/*.spec.*', 'test/**'];

/** Forbids `files` to import from dev/, from the icon index, and from the given layers of src/. */
function restrictImports(files, layers) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{name: 'lucide-react-native', allowTypeImports: true}],
          patterns: ['**/dev/**', '@test/*', ...layers.map(layer => `@/${layer}/*`)],
        },
      ],
    },
  };
}

module.exports = defineConfig(
  globalIgnores(['android', 'build', 'ios', 'server/.venv', 'server/build', 'src/api/schema.ts']),
  javascript.configs.recommended,
  {
    plugins: {'import-sort': importSort},
    rules: {curly: 'error', eqeqeq: 'error', 'import-sort/imports': 'error'},
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: globals.node, parserOptions: {ecmaFeatures: {jsx: true}}},
  },
  {files: ['server/**/*.js'], languageOptions: {globals: globals.browser}},
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      // React Navigation is typed by extending an interface in a global namespace.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/no-namespace': ['error', {allowDeclarations: true}],
    },
  },
  {files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended]},
  {files: TEST_FILES, rules: {'@typescript-eslint/explicit-function-return-type': 'off'}},
  restrictImports(['src/**'], []),
  restrictImports(['src/{screens,components,hooks,map}/**'], ['screens']),
  restrictImports(['src/{api,atoms}/**'], ['screens', 'components']),
  restrictImports(['src/domain/**'], ['screens', 'components', 'map', 'atoms', 'services']),
);
