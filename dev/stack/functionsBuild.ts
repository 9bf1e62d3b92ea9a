import type { BuildOptions } from 'esbuild';
import functionsPackage from '../../functions/package.json';

/** Bundles domain/ and its libraries in. The dependencies of functions/ stay external. */
export function createFunctionsBuildOptions(
  sourceDirectory: string,
  outputDirectory = sourceDirectory,
): BuildOptions {
  return {
    entryPoints: [`${sourceDirectory}/src/index.ts`],
    outfile: `${outputDirectory}/lib/index.js`,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(functionsPackage.dependencies),
    // The address data and the fonts stay in files of their own, which only the functions that use them read.
    loader: { '.json': 'copy', '.ttf': 'file' },
    // Node's import() refuses JSON without an attribute, and require() does not.
    supported: { 'dynamic-import': false },
    sourcemap: true,
    logLevel: 'warning',
  };
}
