// Recreates an empty, migrated database beside DATABASE_URL's and prints its
// URL. Usage: create-database <name suffix>
import { runCommand } from '../src/cli/run-command.js';
import { createDatabase } from './support/databases.js';

await runCommand(async () => {
  console.log(await createDatabase(process.argv[2] ?? ''));
});
