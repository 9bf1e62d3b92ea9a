import { CONSOLE_ORIGIN, HOST, PORTS, PREVIEW_ORIGIN } from './addresses';
import { STACK_DIRECTORY } from './emulators';
import { assertPortsFree } from './prerequisites';
import { runCommand, startBackgroundProcess, waitForHttpOk } from './processes';
import { resolve } from 'node:path';

const WEB_APPS = [
  { name: 'preview', port: PORTS.preview, origin: PREVIEW_ORIGIN },
  { name: 'console', port: PORTS.console, origin: CONSOLE_ORIGIN },
];

type WebApp = (typeof WEB_APPS)[number];

function getViteArgs({ name }: WebApp): string[] {
  return [`--config=dev/${name}/vite.config.ts`, '--logLevel=error'];
}

async function startViteServer(
  webApp: WebApp,
  commandArgs: string[],
): Promise<void> {
  await assertPortsFree({ [webApp.name]: webApp.port });
  startBackgroundProcess('vite', [
    ...commandArgs,
    ...getViteArgs(webApp),
    `--host=${HOST}`,
    `--port=${webApp.port}`,
    '--strictPort',
  ]);
  await waitForHttpOk(webApp.origin);
}

/** Serves the preview and the console from source, with hot reloading. */
export async function startWebAppDevServers(): Promise<void> {
  await Promise.all(WEB_APPS.map(webApp => startViteServer(webApp, ['dev'])));
}

/** Serves builds of the preview and the console, which load far faster in each new test page. */
export async function startWebAppBuilds(): Promise<void> {
  for (const webApp of WEB_APPS) {
    const outputArg = `--outDir=${resolve(STACK_DIRECTORY, webApp.name)}`;
    await runCommand('vite', [
      'build',
      ...getViteArgs(webApp),
      outputArg,
      '--emptyOutDir',
    ]);
    await startViteServer(webApp, ['preview', outputArg]);
  }
}
