module.exports = {
  ...require('../../app/metro.config.js'),
  transformerPath: require.resolve('./shared-transformer.cjs'),
  // The other cores are busy with the other tests.
  maxWorkers: 1,
};
