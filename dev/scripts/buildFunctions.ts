import { build } from 'esbuild';
import { createFunctionsBuildOptions } from '../stack/functionsBuild';
import { runScript } from '../stack/processes';

void runScript(async () => {
  await build(createFunctionsBuildOptions('functions'));
});
