const WORKSPACE_PATH = 'functions';

export interface Lockfile {
  lockfileVersion: number;
  /** By path from the lockfile's directory. `''` is the package itself. */
  packages: Record<string, { version?: string; link?: boolean }>;
}

/**
 * The part of `rootLockfile` that functions/ needs as a package of its own. `dependencyPaths` are the
 * keys of its direct and transitive dependencies in `rootLockfile.packages`.
 */
export function extractFunctionsLockfile(
  rootLockfile: Lockfile,
  dependencyPaths: string[],
): Lockfile {
  const packages: Lockfile['packages'] = {
    '': { ...rootLockfile.packages[WORKSPACE_PATH] },
  };
  for (const [rootPath, entry] of Object.entries(rootLockfile.packages)) {
    if (!dependencyPaths.includes(rootPath) || rootPath === '' || entry.link) {
      continue;
    }
    const path = rootPath.replace(new RegExp(`^${WORKSPACE_PATH}/`), '');
    if (packages[path]) {
      throw new Error(
        `${WORKSPACE_PATH}/ needs ${path} at both ${packages[path].version} and ${entry.version}. Give its package.json the version that is installed at the root.`,
      );
    }
    packages[path] = entry;
  }
  return { lockfileVersion: rootLockfile.lockfileVersion, packages };
}
