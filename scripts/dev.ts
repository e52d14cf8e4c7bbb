// Starts the API, then Expo. When either exits, the other is stopped. Arguments go to `expo start`.
import { spawn, type ChildProcess } from 'node:child_process';

import { spawnDevServer, waitUntilReady } from './devServer';

// The dev entry of the app expects the API on this port.
const API_PORT = '4000';

const children: ChildProcess[] = [];

function stopChildren() {
  for (const child of children) child.kill('SIGINT');
}

function superviseChild(child: ChildProcess) {
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

async function main() {
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

  const server = spawnDevServer({ PORT: API_PORT });
  superviseChild(server);
  // A server that fails to start has printed the cause.
  if (!(await waitUntilReady(server, `http://127.0.0.1:${API_PORT}`))) return;

  // Expo shows its QR code and takes key presses only when it owns the terminal.
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)];
  superviseChild(spawn(process.execPath, expoArguments, { stdio: 'inherit' }));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
