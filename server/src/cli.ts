import { program } from 'commander';
import type { Command } from './command.js';
import { databaseConfigSchema, parseConfig } from './config.js';
import { connectDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrate.js';
import { systemClock } from './dependencies.js';
import { createPostgresPushGateway } from './gateways/postgresPushGateway.js';
import { createLogger } from './logger.js';
import { createChangeAnnouncer } from './records/changeAnnouncer.js';
import { commands } from './registry.js';
import { exitWithError } from './startupError.js';

async function runCommand(command: Command, args: string[]): Promise<void> {
  const logger = createLogger('warn');
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const database = await connectDatabase(DATABASE_URL, logger);
  const pushGateway = createPostgresPushGateway(database);
  const changeAnnouncer = createChangeAnnouncer(database, pushGateway, logger);
  try {
    await migrateDatabase(database);
    console.log(
      await command.run(
        { database, pushGateway, changeAnnouncer, logger, clock: systemClock },
        ...args,
      ),
    );
  } finally {
    await changeAnnouncer.flushInvalidations();
    await database.$client.end();
  }
}

program.name('musahi');
for (const command of commands) {
  const subcommand = program.command(command.usage).description(command.description);
  subcommand.action(() => runCommand(command, subcommand.args));
}
program.parseAsync().catch(exitWithError);
