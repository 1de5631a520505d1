import { systemClock } from '../src/clock.js';
import { readDatabaseUrl } from '../src/config.js';
import { createPool } from '../src/db/pool.js';
import { withholdUnreservedNumbers } from '../src/features/numbers/withholding.js';
import { createLogger } from '../src/logger.js';
import { runEntryPoint } from '../src/process.js';

async function main() {
  const pool = createPool(readDatabaseUrl(process.env), createLogger({ level: 'warn' }));
  try {
    const numberCount = await withholdUnreservedNumbers({ pool, clock: systemClock });
    console.log(`Withheld ${numberCount} invoice numbers.`);
  } finally {
    await pool.end();
  }
}

await runEntryPoint(main);
