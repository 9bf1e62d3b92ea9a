/** Imports a font as its bytes, as esbuild's `binary` loader does in the Functions build. */
module.exports = {
  process: (_sourceText, sourcePath) => ({
    code: `module.exports = require('node:fs').readFileSync(${JSON.stringify(sourcePath)});`,
  }),
};
