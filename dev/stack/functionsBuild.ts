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
    // JSON stays in files of its own, so that the address data is parsed only where it is used.
    loader: { '.json': 'copy', '.ttf': 'binary' },
    // Node's import() refuses JSON without an attribute, and require() does not.
    supported: { 'dynamic-import': false },
    sourcemap: true,
    logLevel: 'warning',
  };
}
