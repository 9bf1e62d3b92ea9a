import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import {
  bundlePhoneApp,
  compileBytecode,
  PHONE_PLATFORMS,
} from '../stack/phoneBundle';
import { runCommand, runScript } from '../stack/processes';
import { assertNoDevelopmentSources } from '../stack/releaseSources';

const CONSOLE_ASSETS_DIRECTORY = 'build/console/assets';

async function bundlePhoneApps(): Promise<void> {
  for (const platform of PHONE_PLATFORMS) {
    const outputPrefix = `build/${platform}`;
    const bundlePath = await bundlePhoneApp(platform, 'index.js', outputPrefix);
    assertNoDevelopmentSources(`${bundlePath}.map`);

    const bytecodePath = `${outputPrefix}.hbc`;
    const sizeMb = await compileBytecode(bundlePath, bytecodePath);
    console.log(`${bytecodePath}: ${sizeMb.toFixed(2)} MB`);
  }
}

/** Autolinking and codegen are the steps of a native build that need no SDK. */
async function linkNativeModules(): Promise<void> {
  writeFileSync(
    'build/autolinking.json',
    execFileSync('react-native', ['config']),
  );
  await runCommand('react-native', [
    'codegen',
    '--platform=all',
    '--outputPath=build/codegen',
  ]);
}

async function bundleFunctions(): Promise<void> {
  await runCommand('npm', ['run', 'build:functions']);
  assertNoDevelopmentSources('functions/lib/index.js.map');
}

async function bundleConsole(): Promise<void> {
  await runCommand('npm', ['run', 'build:console', '--', '--sourcemap=hidden']);
  readdirSync(CONSOLE_ASSETS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.js.map'))
    .forEach(fileName =>
      assertNoDevelopmentSources(`${CONSOLE_ASSETS_DIRECTORY}/${fileName}`),
    );
}

void runScript(async () => {
  mkdirSync('build', { recursive: true });
  await bundlePhoneApps();
  await linkNativeModules();
  await bundleFunctions();
  await bundleConsole();
});
