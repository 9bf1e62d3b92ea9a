import { join } from 'node:path';
import { build } from 'esbuild';
import { DEV_FUNCTIONS_DIRECTORY, startBackend } from '../stack/backend';
import { STACK_DIRECTORY, writeTestProject } from '../stack/emulators';
import { createFunctionsBuildOptions } from '../stack/functionsBuild';
import { runCommand, runScript } from '../stack/processes';

// The emulator starts a process for each parallel invocation, so their number is bounded.
process.env.FUNCTIONS_EMULATOR_PARALLEL = '12';

void runScript(async () => {
  await build(
    createFunctionsBuildOptions(
      'dev/load',
      join(STACK_DIRECTORY, DEV_FUNCTIONS_DIRECTORY),
    ),
  );
  await startBackend(writeTestProject());
  await runCommand('jest', ['--selectProjects=load', '--verbose']);
});
