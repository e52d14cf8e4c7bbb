import { parseConfig } from '../config.ts';
import { exitWithError } from '../lifecycle.ts';
import { runCli } from './program.ts';

runCli(() => parseConfig(process.env)).catch(exitWithError);
