const TEST_FILE = '\\.test\\.tsx?$';

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'product-imports-no-tooling',
      severity: 'error',
      from: { path: '^(core|backend|mobile|web)/', pathNot: TEST_FILE },
      to: { path: '^(dev|test|bench)/' },
    },
    {
      name: 'core-imports-no-workspace',
      severity: 'error',
      from: { path: '^core/' },
      to: { path: '^(backend|mobile|web|dev|test|bench)/' },
    },
    {
      name: 'core-has-no-io',
      severity: 'error',
      from: { path: '^core/', pathNot: TEST_FILE },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'deployables-are-independent',
      severity: 'error',
      from: { path: '^(backend|mobile|web)/' },
      to: { path: '^(backend|mobile|web)/', pathNot: '^$1/' },
    },
    {
      name: 'features-use-public-modules',
      severity: 'error',
      from: { path: '^(backend|mobile)/src/features/([^/]+)/' },
      to: {
        path: '^$1/src/features/[^/]+/',
        pathNot: ['^$1/src/features/$2/', '^$1/src/features/[^/]+/index\\.ts$'],
      },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['^[^/]+/dist/', '^backend/src/generated/', '/\\.expo/'] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};
