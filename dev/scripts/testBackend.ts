import { startEmulators, writeTestProject } from '../stack/emulators';
import { runCommand, runScript } from '../stack/processes';

void runScript(async () => {
  await startEmulators(writeTestProject(), ['auth', 'firestore']);
  await runCommand('jest', [
    ...process.argv.slice(2),
    '--selectProjects=backend',
    '--setupFilesAfterEnv=<rootDir>/test/functions/support/checkIndexes.ts',
  ]);
});
