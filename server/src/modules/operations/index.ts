import { migrateDatabase } from '../../database/migrate.ts';
import type { CliCommand, ServerModule } from '../serverModule.ts';
import { purgeFailedJobsJob, purgeRequestRecordsJob, unlockAbandonedJobsJob } from './jobs.ts';
import { operationsRouter } from './routes.ts';

const migrateCommand: CliCommand = {
  usage: 'migrate',
  description: 'Apply pending migrations and load reference data',
  async run(dependencies) {
    await migrateDatabase(dependencies);
    return 'The database is up to date.';
  },
};

export const operationsModule: ServerModule = {
  routers: [operationsRouter],
  recurringJobs: [purgeRequestRecordsJob, purgeFailedJobsJob, unlockAbandonedJobsJob],
  commands: [migrateCommand],
};
