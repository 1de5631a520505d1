import { readDatabaseUrl } from '../src/config.js';
import { runMigrations } from '../src/db/migrate.js';
import { runEntryPoint } from '../src/process.js';

async function main() {
  const names = await runMigrations(readDatabaseUrl(process.env));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'No migration is pending.');
}

await runEntryPoint(main);
