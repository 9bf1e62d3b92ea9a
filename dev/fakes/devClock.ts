import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

// The Functions emulator runs a process for each function, so the offset is shared through a file.
const OFFSET_PATH_VARIABLE = 'CORSIA_CLOCK_OFFSET_PATH';

function getOffsetPath(): string {
  const offsetPath = process.env[OFFSET_PATH_VARIABLE];
  if (!offsetPath) {
    throw new Error(
      `${OFFSET_PATH_VARIABLE} is unset; call initializeDevClock first`,
    );
  }
  return offsetPath;
}

/** Starts at the real time. Processes spawned afterwards share this clock. */
export function initializeDevClock(directory: string): void {
  process.env[OFFSET_PATH_VARIABLE] = resolve(directory, 'clock-offset');
  writeClockOffsetMs(0);
}

export function readClockOffsetMs(): number {
  return Number(readFileSync(getOffsetPath(), 'utf8'));
}

export function writeClockOffsetMs(offsetMs: number): void {
  // A rename is atomic, so a concurrent reader never sees an empty file.
  const temporaryPath = `${getOffsetPath()}.tmp`;
  writeFileSync(temporaryPath, String(offsetMs));
  renameSync(temporaryPath, getOffsetPath());
}

export const devClock = {
  getNowMs: (): number => Date.now() + readClockOffsetMs(),
};
