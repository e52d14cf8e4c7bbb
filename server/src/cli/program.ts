import { Command } from 'commander';
import type { Config } from '../config.ts';
import { connectClient } from '../database/client.ts';
import { createDependencies } from '../dependencies.ts';
import { serverModules } from '../modules/index.ts';
import type { CliCommand } from '../modules/serverModule.ts';

async function runCommand(command: CliCommand, commandArguments: string[], config: Config) {
  // Reports an unreachable database in one line, whichever query the command starts with.
  await (await connectClient(config.databaseUrl)).end();
  const dependencies = createDependencies(config);
  try {
    console.log(await command.run(dependencies, ...commandArguments));
  } finally {
    await dependencies.database.$client.end();
  }
}

/** `loadConfig` runs only with a command, so that `--help` needs no configuration. */
export async function runCli(loadConfig: () => Config): Promise<void> {
  const program = new Command('turna');
  for (const command of serverModules.flatMap((module) => module.commands ?? [])) {
    const subcommand = program.command(command.usage).description(command.description);
    subcommand.action(() => runCommand(command, subcommand.args, loadConfig()));
  }
  await program.parseAsync();
}
