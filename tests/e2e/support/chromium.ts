import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Returns the path of Chromium, or exits the process with a one-line message. */
export function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : directories.flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      );

  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;

  console.error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its executable.');
  process.exit(1);
}
