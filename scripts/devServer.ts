import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const POLL_INTERVAL_MS = 200;

/** Spawns the server's dev entry. It gets no standard input, which leaves the keyboard to Expo. */
export function spawnDevServer(env: Record<string, string> = {}): ChildProcess {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server");
  }
  return spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Resolves to `true` once the server at `apiUrl` is ready, or to `false` if it exits first. */
export async function waitUntilReady(server: ChildProcess, apiUrl: string): Promise<boolean> {
  while (isRunning(server)) {
    const response = await fetch(`${apiUrl}/ready`).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}
