import { systemClock } from '../src/clock.js';
import { getUsage, parseSelfTestOptions } from '../src/einvoice/selfTest/options.js';
import { formatSendingOrder, writeMessages } from '../src/einvoice/selfTest/output.js';
import { buildSelfTestMessages } from '../src/einvoice/selfTest/selfTest.js';
import { resolveUserPath } from './resolveUserPath.js';

async function main(args) {
  if (args.includes('--help')) {
    console.log(getUsage());
    return;
  }
  const options = parseSelfTestOptions(args);
  const outputDirectory = resolveUserPath(options.outputDirectory);
  const messages = buildSelfTestMessages(options, systemClock.now());
  await writeMessages(outputDirectory, messages);
  console.log(formatSendingOrder(messages));
  console.log(`\nWrote ${messages.length} files to ${outputDirectory}.`);
  console.log('Send each step after the platform has accepted the one before it.');
}

main(process.argv.slice(2)).catch((error) => {
  console.error(`${error.message}\nUse --help to list the options.`);
  process.exitCode = 1;
});
