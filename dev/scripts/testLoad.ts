import { startEmptyBackend } from '../stack/backend';
import { runCommand, runScript } from '../stack/processes';

// The emulator starts a process for each parallel invocation, so their number is bounded.
process.env.FUNCTIONS_EMULATOR_PARALLEL = '12';

void runScript(async () => {
  await startEmptyBackend('dev/load');
  await runCommand('jest', ['--selectProjects=load', '--verbose']);
});
