import { startEmulators, writeTestProject } from '../stack/emulators';
import { applyShortRunJvmOptions } from '../stack/environment';
import { runCommand, runScript } from '../stack/processes';

void runScript(async () => {
  applyShortRunJvmOptions();
  await startEmulators(writeTestProject(), ['auth', 'firestore']);
  await runCommand('jest', [
    ...process.argv.slice(2),
    '--selectProjects=backend',
    '--setupFilesAfterEnv=<rootDir>/test/functions/support/checkIndexes.ts',
  ]);
});
