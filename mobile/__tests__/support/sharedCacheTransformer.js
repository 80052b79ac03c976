/**
 * The preset's Babel transformer, without the Jest project in its cache key. The app tests and the iOS flows
 * then transform each module once between them. The key still holds the source and the Babel options.
 */
exports.createTransformer = ({ transformerPath, babelOptions }) => {
  const { getCacheKey, process } = require(transformerPath).createTransformer(babelOptions)
  return {
    process,
    getCacheKey: (source, sourcePath, options) =>
      getCacheKey(source, sourcePath, { ...options, configString: '' }),
  }
}
