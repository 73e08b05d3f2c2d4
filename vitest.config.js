export default {
  test: {
    globals: true,
    include: ['test/{bundles,domain,functions,indexes,rules}/**/*.test.js'],
    // The files share one database, and jobs reach across its companies.
    fileParallelism: false,
    silent: 'passed-only',
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
};
