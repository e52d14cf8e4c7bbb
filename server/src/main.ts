import { createApp } from './app.ts';
import { parseConfig } from './config.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createDependencies } from './dependencies.ts';
import { startJobWorker } from './jobs/worker.ts';
import { exitWithError, logUnhandledRejections, stopOnSignal } from './lifecycle.ts';
import { startServer } from './server.ts';

async function main() {
  const dependencies = createDependencies(parseConfig(process.env));
  await migrateDatabase(dependencies);
  logUnhandledRejections(dependencies);
  const worker = await startJobWorker(dependencies);
  const server = await startServer(dependencies, createApp(dependencies));
  dependencies.logger.info({ port: server.port }, 'Server started');
  stopOnSignal(dependencies, [server, worker]);
}

main().catch(exitWithError);
