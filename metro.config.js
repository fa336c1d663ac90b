const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server writes to data/ while the dev server runs, and none of these folders holds app code.
const escape = (path) => path.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const ignored = ['data', 'dist', '.cache'].map((folder) => new RegExp(`^${escape(join(__dirname, folder))}[\\\\/]`));
config.resolver.blockList = [config.resolver.blockList, ignored].flat();

// A module runs when it is first used, so that starting the app does not pay for every screen and library.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (...args) => {
  const options = await getTransformOptions(...args);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

config.transformer.babelTransformerPath = require.resolve('./scripts/metroTransformer');

// In one file, which phones get anyway, axios is smaller and starts sooner than as sixty modules.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === 'axios' && platform === 'web' ? 'axios/dist/browser/axios.cjs' : name,
    platform,
  );

module.exports = config;
