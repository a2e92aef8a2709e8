// Each layer of src/ may import only the layers after it.
const LAYERS = ['screens', 'components', 'stores', 'api', 'utils'];

function forbidImports(target, sources) {
  return sources.map(source => ({
    target: `./src/${target}`,
    from: `./src/${source}`,
  }));
}

const zones = [
  ...LAYERS.flatMap((layer, index) =>
    forbidImports(layer, [...LAYERS.slice(0, index), 'injected']),
  ),
  ...forbidImports('injected', [...LAYERS.slice(0, -1), 'locales']),
  {target: './src', from: ['./dev', './__tests__', './bench', './tools']},
  {target: './dev/fake_wiki', from: './src'},
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', 'vendor/', 'src/generated/'],
  env: {es2022: true},
  settings: {'import/ignore': ['node_modules']},
  rules: {
    curly: 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
  },
  overrides: [
    {files: ['src/**'], rules: {'no-console': 'error'}},
    {files: ['src/injected/**'], env: {browser: true, worker: true}},
    {files: ['dev/**', 'tools/**', './*.js', '.*.js'], env: {node: true}},
    {files: ['dev/fake_wiki/**'], env: {browser: true}},
    {
      files: ['__tests__/**', 'bench/**'],
      env: {jest: true, node: true, browser: true},
    },
  ],
};
