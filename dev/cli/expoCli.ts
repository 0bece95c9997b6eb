import { spawn, type StdioOptions } from 'node:child_process';
import path from 'node:path';

/** Runs the Expo CLI on this workspace, with no telemetry and no need for a network. */
export function spawnExpoCli(
  args: string[],
  stdio: StdioOptions,
  env: Record<string, string> = {},
) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(__dirname, '..'),
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Skips the download of the desktop debugger, and the Bonjour announcement.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_WEB_SETUP: '0',
      ...env,
    },
  });
}
