import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Returns the path of Chromium, or exits the process with a one-line message. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      );

  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;

  console.error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its executable.');
  process.exit(1);
}
