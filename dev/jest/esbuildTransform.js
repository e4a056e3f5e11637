const { transformSync } = require('esbuild')

/** Converts code that needs no Babel plugin to CommonJS, many times faster than Babel. It does not hoist `jest.mock`. */
module.exports = {
  process(source, filename) {
    return transformSync(source, {
      // For an .mjs name, esbuild would treat a converted module's whole `exports` object as its default export.
      sourcefile: filename.replace(/\.mjs$/, '.js'),
      loader: filename.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node24',
      supported: { 'dynamic-import': false },
      sourcemap: true,
    })
  },
}
