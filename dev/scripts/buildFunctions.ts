import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { relative } from 'node:path';
import { build } from 'esbuild';
import { createFunctionsBuildOptions } from '../stack/functionsBuild';
import {
  extractFunctionsLockfile,
  type Lockfile,
} from '../stack/functionsLockfile';
import { runScript } from '../stack/processes';

/** Fails if package-lock.json does not satisfy functions/package.json. */
function listDependencyPaths(): string[] {
  const output = execFileSync(
    'npm',
    [
      'ls',
      '--workspace=functions',
      '--omit=dev',
      '--all',
      '--parseable',
      '--package-lock-only',
    ],
    { encoding: 'utf8' },
  );
  return output
    .trim()
    .split('\n')
    .map(path => relative('.', path));
}

/** Cloud Build receives functions/ alone, and without a lockfile there it installs the newest versions. */
function writeFunctionsLockfile(): void {
  const lockfile = extractFunctionsLockfile(
    JSON.parse(readFileSync('package-lock.json', 'utf8')) as Lockfile,
    listDependencyPaths(),
  );
  writeFileSync(
    'functions/package-lock.json',
    JSON.stringify(lockfile, null, 2),
  );
}

void runScript(async () => {
  rmSync('functions/lib', { recursive: true, force: true });
  await build(createFunctionsBuildOptions('functions'));
  writeFunctionsLockfile();
});
