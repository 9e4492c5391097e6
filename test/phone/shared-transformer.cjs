// Nearly all of a bundle's time is Babel's. Only `Platform.OS` and `Platform.select` make a module differ
// between iOS and Android, so the second bundle takes every other module from the first.
const { FileStore, stableHash } = require('metro-cache');
const metro = require('metro-transform-worker');

const shared = new FileStore({ root: process.env.SHARED_TRANSFORMS });
const mayDiffer = (source) => source.includes('Platform') && /\b(OS|select)\b/.test(source);

async function transform(config, root, file, source, options) {
  const afresh = () => metro.transform(config, root, file, source, options);
  if (options.type !== 'module' || mayDiffer(source)) return afresh();

  const key = stableHash(file);
  const known = await shared.get(key);
  if (known) return known;
  const result = await afresh();
  await shared.set(key, result);
  return result;
}

module.exports = { transform, getCacheKey: metro.getCacheKey };
