/** Directories of src/, from the highest layer to the lowest. A file imports its own layer or a lower one. */
const LAYERS = [
  ['routes'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['domain'],
  ['networking', 'store', 'sql'],
  ['services', 'theme', 'utils', 'types'],
];

const PARENT_PATHS = ['..', '../..', '../../..', '../../../..'];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'src/ must not import dev/ or test/.',
};
const NATIVE_SERVICE_IMPORTS = {
  group: ['**/services/native/**'],
  message: 'Only entry points import services/native/.',
};

function createImportRule(patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] };
}

function createLayerOverride(directories, layerIndex) {
  const higherLayerImports = LAYERS.slice(0, layerIndex)
    .flat()
    .map(directory => ({
      group: PARENT_PATHS.map(parentPath => `${parentPath}/${directory}/**`),
      message: `${directory}/ is a higher layer than this file's.`,
    }));
  return {
    files: directories.map(directory => `src/${directory}/**`),
    rules: createImportRule([NATIVE_SERVICE_IMPORTS, ...higherLayerImports]),
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'vendor/'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { '@typescript-eslint/no-explicit-any': 'error', 'no-undef': 'off' },
    },
    { files: ['src/**'], rules: { 'no-console': 'error', ...createImportRule([NATIVE_SERVICE_IMPORTS]) } },
    ...LAYERS.map(createLayerOverride),
    { files: ['dev/**', 'test/**', '*.config.js'], env: { node: true, es2022: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
