import { startTestBackend } from './backend';
import { applyShortRunJvmOptions } from './environment';
import { findChromiumPath } from './prerequisites';
import { runCommand } from './processes';
import { startWebAppBuilds } from './webApps';

/** Starts a test stack and runs Playwright against it. */
export async function runBrowserTests(
  configPath: string,
  extraArgs: string[],
): Promise<void> {
  // Reports a missing browser before the slow start-up.
  findChromiumPath();
  applyShortRunJvmOptions();
  await Promise.all([startTestBackend(), startWebAppBuilds()]);

  // The server has one clock, so the tests that move it run alone, after the others.
  const args = [
    'test',
    `--config=${configPath}`,
    '--pass-with-no-tests',
    ...extraArgs,
  ];
  await runCommand('playwright', [...args, '--project=parallel-*']);
  await runCommand('playwright', [...args, '--project=clock-*', '--workers=1']);
}
