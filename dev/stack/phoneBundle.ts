import { statSync } from 'node:fs';
import { runCommand } from './processes';

export const PHONE_PLATFORMS = ['ios', 'android'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

const HERMES_BINARY_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_BINARY_DIRECTORY}/hermesc`;

/** Writes `<outputPrefix>.bundle` and its source map as a release build does, and returns the bundle's path. */
export async function bundlePhoneApp(
  platform: PhonePlatform,
  entryPath: string,
  outputPrefix: string,
): Promise<string> {
  const bundlePath = `${outputPrefix}.bundle`;
  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryPath}`,
    '--dev=false',
    // As in the native release builds, which leave optimisation to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputPrefix}-assets`,
  ]);
  return bundlePath;
}

/** Compiles with the flags of the native release builds, and returns the bytecode's size in MB. */
export async function compileBytecode(
  bundlePath: string,
  bytecodePath: string,
): Promise<number> {
  await runCommand(HERMES_COMPILER_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size / 1e6;
}
