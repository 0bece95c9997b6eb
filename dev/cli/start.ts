// `npm run dev`: starts the dev backend and Metro, until Ctrl-C or Metro's exit.
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { startDevBackend } from '../backend/devBackend';
import { getScenarioPath, SCENARIO_IDS, SCENARIO_TITLES } from '../scenarios/scenarioTitles';
import { spawnExpoCli } from './expoCli';
import { getFreePort, getLanAddress } from './network';

const METRO_POLL_INTERVAL_MS = 250;

/** Resolves with false if Metro exits before it answers. */
async function waitForMetro(metro: ChildProcess, port: number): Promise<boolean> {
  while (metro.exitCode === null && metro.signalCode === null) {
    const response = await fetch(`http://127.0.0.1:${port}/status`).catch(() => null);
    if (response?.ok) return true;
    await delay(METRO_POLL_INTERVAL_MS);
  }
  return false;
}

function printLinks(previewUrl: string, backendUrl: string, storageName: string) {
  const formatRow = (label: string, value: string) => `  ${label.padEnd(24)}${value}`;
  const lines = [
    '\nDingdot is running. The first page load builds the app. Ctrl-C stops everything.\n',
    formatRow('Preview', previewUrl),
    formatRow('Backend', `${backendUrl} (${storageName})`),
    '\nScenarios\n',
    ...SCENARIO_IDS.map((id) => formatRow(SCENARIO_TITLES[id], previewUrl + getScenarioPath(id))),
  ];
  console.log(`${lines.join('\n')}\n`);
}

async function runDevServers() {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = isLan ? '0.0.0.0' : '127.0.0.1';
  const hostname = isLan ? getLanAddress() : 'localhost';
  const port = await getFreePort('PORT', 3000, host);
  const metroPort = await getFreePort('METRO_PORT', 8081, host);
  const publicUrl = `http://${hostname}:${port}`;
  const previewOrigin = `http://${hostname}:${metroPort}`;
  const databaseUrl = process.env.DATABASE_URL;

  const backend = await startDevBackend({ host, port, publicUrl, databaseUrl, previewOrigin });
  backend.pushSender.subscribeToPushes(({ title, body, deviceTokens }) => {
    console.log(`Push to ${deviceTokens.length} device(s): ${title}: ${body}`);
  });

  const metro = spawnExpoCli(
    ['start', '--dev-client', isLan ? '--lan' : '--localhost', '--port', String(metroPort)],
    ['ignore', 'inherit', 'inherit'],
    { EXPO_PUBLIC_API_URL: publicUrl },
  );
  const metroExit = once(metro, 'exit');
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill());

  if (await waitForMetro(metro, metroPort)) {
    const storageName = databaseUrl ? 'PostgreSQL' : 'in memory';
    printLinks(previewOrigin, publicUrl, storageName);
  }

  await metroExit;
  await backend.close();
  process.exitCode = metro.exitCode ?? 0;
}

runDevServers().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
