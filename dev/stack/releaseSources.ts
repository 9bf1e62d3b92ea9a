import { readFileSync } from 'node:fs';
import { dirname, relative, resolve } from 'node:path';

const DEVELOPMENT_PATH = /^(dev|test)\//;

/** Throws if the bundle that `sourceMapPath` describes contains a file from dev/ or test/. */
export function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const developmentPaths = sources
    .map(source => relative('.', resolve(dirname(sourceMapPath), source)))
    .filter(path => DEVELOPMENT_PATH.test(path));

  if (developmentPaths.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development sources: ${developmentPaths.join(', ')}`,
    );
  }
}
