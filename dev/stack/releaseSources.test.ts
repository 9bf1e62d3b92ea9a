import { mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { assertNoDevelopmentSources } from './releaseSources';

const SOURCE_MAP_PATH = 'build/releaseSources.test.map';

function writeSourceMap(sources) {
  mkdirSync('build', { recursive: true });
  writeFileSync(SOURCE_MAP_PATH, JSON.stringify({ sources }));
}

test('rejects a relative source under test/', () => {
  writeSourceMap(['../src/App.tsx', '../test/fakes/device/index.ts']);

  expect(() => assertNoDevelopmentSources(SOURCE_MAP_PATH)).toThrow(
    'test/fakes/device/index.ts',
  );
});

test('rejects an absolute source under dev/', () => {
  writeSourceMap([resolve('dev/seed/logins.ts')]);

  expect(() => assertNoDevelopmentSources(SOURCE_MAP_PATH)).toThrow(
    'dev/seed/logins.ts',
  );
});

test("accepts a library's own dev directory", () => {
  writeSourceMap(['../node_modules/library/dev/index.js']);

  expect(() => assertNoDevelopmentSources(SOURCE_MAP_PATH)).not.toThrow();
});
