import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { runCommand, runScript } from '../stack/processes';
import { assertNoDevelopmentSources } from '../stack/releaseSources';

const HERMES_BINARY_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_BINARY_DIRECTORY}/hermesc`;
const CONSOLE_ASSETS_DIRECTORY = 'build/console/assets';

async function bundlePhoneApp(platform: 'ios' | 'android'): Promise<void> {
  const bundlePath = `build/${platform}.bundle`;
  const bytecodePath = `build/${platform}.hbc`;

  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native release builds, which leave optimisation to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=build/${platform}-assets`,
  ]);
  assertNoDevelopmentSources(`${bundlePath}.map`);

  await runCommand(HERMES_COMPILER_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(
    `${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`,
  );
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
  await bundlePhoneApp('ios');
  await bundlePhoneApp('android');
  await linkNativeModules();
  await bundleFunctions();
  await bundleConsole();
});
