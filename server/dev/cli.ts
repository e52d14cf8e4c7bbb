import { runCli } from '../src/cli/program.ts';
import { exitWithError } from '../src/lifecycle.ts';
import { createDevConfig } from './config.ts';

runCli(createDevConfig).catch(exitWithError);
