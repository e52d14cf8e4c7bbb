import { PinoPretty } from 'pino-pretty';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createDependencies } from '../src/dependencies.ts';
import { startJobWorker } from '../src/jobs/worker.ts';
import { exitWithError, stopOnSignal } from '../src/lifecycle.ts';
import { createLogger } from '../src/logger.ts';
import { startServer } from '../src/server.ts';
import { createDevApp } from './app.ts';
import { createDevConfig } from './config.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { devFeatures } from './features/index.ts';
import { startMailServer } from './mailServer.ts';
import { seedOperatorKey } from './operatorKey.ts';
import { startSimulator } from './simulator.ts';

async function main() {
  const mailServer = await startMailServer();
  const config = createDevConfig({ smtpUrl: mailServer.url });
  const logger = createLogger(
    process.env.LOG_LEVEL ?? config.logLevel,
    PinoPretty({ ignore: 'pid,hostname,requestId', singleLine: true, sync: true }),
  );
  const dependencies = createDependencies(config, logger);

  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(dependencies);
  await seedOperatorKey(dependencies);
  for (const feature of devFeatures) await feature.seed?.(dependencies);

  const server = await startServer(dependencies, createDevApp(dependencies, mailServer.messages));
  const worker = await startJobWorker(dependencies);
  const simulators = process.env.SIMULATOR === 'off' ? [] : [startSimulator(server.port, logger)];
  logger.info(`API ready at ${config.publicUrl}`);
  stopOnSignal(dependencies, [...simulators, worker, server, mailServer]);
}

main().catch(exitWithError);
