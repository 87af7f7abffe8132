import { loadDatabaseUrl } from '../config/server.config.js';
import { applyMigrations } from '../database/apply-migrations.js';
import { checkConnection } from '../database/check-connection.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const databaseUrl = await loadDatabaseUrl();
  await checkConnection(databaseUrl);
  const names = await applyMigrations(databaseUrl);
  console.log(
    names.length > 0
      ? `Applied migrations: ${names.join(', ')}`
      : 'The database schema is up to date.'
  );
});
