/** Imports a font as its path, as esbuild's `file` loader does in the Functions build. */
module.exports = {
  process: (_sourceText, sourcePath) => ({
    code: `module.exports = ${JSON.stringify(sourcePath)};`,
  }),
};
