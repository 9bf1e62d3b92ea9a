import { resolve } from 'node:path';
import express from 'express';
import { HOST, PORTS } from './addresses';
import { STACK_DIRECTORY } from './emulators';
import { assertPortsFree } from './prerequisites';
import { runCommand, startBackgroundProcess, waitForHttpOk } from './processes';

const WEB_APP_NAMES = ['preview', 'console'] as const;
type WebAppName = (typeof WEB_APP_NAMES)[number];

function getViteArgs(name: WebAppName): string[] {
  return [`--config=dev/${name}/vite.config.ts`, '--logLevel=error'];
}

async function startDevServer(name: WebAppName): Promise<void> {
  startBackgroundProcess('vite', [
    ...getViteArgs(name),
    `--host=${HOST}`,
    `--port=${PORTS[name]}`,
    '--strictPort',
  ]);
  await waitForHttpOk(`http://${HOST}:${PORTS[name]}`);
}

async function serveBuild(name: WebAppName): Promise<void> {
  await assertPortsFree({ [name]: PORTS[name] });
  const outputDirectory = resolve(STACK_DIRECTORY, name);
  await runCommand('vite', [
    'build',
    ...getViteArgs(name),
    `--outDir=${outputDirectory}`,
    '--emptyOutDir',
  ]);

  express()
    .use(express.static(outputDirectory))
    .use((_request, response) =>
      response.sendFile('index.html', { root: outputDirectory }),
    )
    .listen(PORTS[name], HOST);
}

/** Serves the preview and the console from source, with hot reloading. */
export async function startWebAppDevServers(): Promise<void> {
  await Promise.all(WEB_APP_NAMES.map(startDevServer));
}

/** Serves builds of the preview and the console, which load far faster in each new test page. */
export async function startWebAppBuilds(): Promise<void> {
  await Promise.all(WEB_APP_NAMES.map(serveBuild));
}
