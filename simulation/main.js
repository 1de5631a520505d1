import { register } from 'node:module';
import { parseArgs } from 'node:util';

const MAX_VALUES = { seed: 1_000_000_000, 'seed-count': 1000, 'sale-count': 100_000 };
const MAX_PRINTED_VIOLATION_COUNT = 20;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      'seed-count': { type: 'string', default: '1' },
      'sale-count': { type: 'string', default: '2000' },
    },
  });

  function parseInteger(name, min) {
    const value = /^\d+$/.test(values[name]) ? Number(values[name]) : NaN;
    if (value >= min && value <= MAX_VALUES[name]) return value;
    throw new Error(
      `--${name} must be an integer from ${min} to ${MAX_VALUES[name]}, but is "${values[name]}"`,
    );
  }

  return {
    firstSeed: parseInteger('seed', 0),
    seedCount: parseInteger('seed-count', 1),
    saleCount: parseInteger('sale-count', 1),
  };
}

function printResult(seed, { confirmedSaleCount, eventCounts, violations }) {
  const events = [...eventCounts].sort().map(([name, count]) => `${name} ${count}`);
  console.log(`Seed ${seed}: ${confirmedSaleCount} sales, ${violations.length} violations`);
  console.log(`  ${events.join(', ')}`);
  for (const violation of violations.slice(0, MAX_PRINTED_VIOLATION_COUNT)) {
    console.error(`  Violation: ${violation}`);
  }
}

/** An interrupted run ends through its cleanup, which drops its databases. */
function createInterruptSignal() {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM']) {
    process.on(name, () => controller.abort(new Error(`Interrupted by ${name}`)));
  }
  return controller.signal;
}

async function main() {
  let options;
  try {
    options = parseOptions();
  } catch (error) {
    console.error(error.message);
    return 2;
  }

  // Hooks apply only to modules that are imported after their registration.
  register('./moduleHooks.js', import.meta.url);
  const { runSimulation } = await import('./runSimulation.js');

  const { firstSeed, seedCount, saleCount } = options;
  const signal = createInterruptSignal();
  let hasViolation = false;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    const result = await runSimulation({ seed, saleCount, signal });
    printResult(seed, result);
    hasViolation ||= result.violations.length > 0;
  }
  return hasViolation ? 1 : 0;
}

process.exitCode = await main();
