// Nearly all of a bundle's time is Babel's. A module that never names `Platform` comes out the same
// for iOS and Android, so the second bundle takes it from the first.
const { FileStore, stableHash } = require('metro-cache');
const metro = require('metro-transform-worker');

const shared = new FileStore({ root: process.env.SHARED_TRANSFORMS });

async function transform(config, root, file, source, options) {
  const afresh = () => metro.transform(config, root, file, source, options);
  if (options.type !== 'module' || source.includes('Platform')) return afresh();

  const key = stableHash(file);
  const known = await shared.get(key);
  if (known) return known;
  const result = await afresh();
  await shared.set(key, result);
  return result;
}

module.exports = { transform, getCacheKey: metro.getCacheKey };
