import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { validateXML } from 'xmllint-wasm';
import { systemClock } from '../src/clock.js';
import { MESSAGE_TYPES } from '../src/einvoice/messages/buildMessage.js';
import { parseSelfTestOptions } from '../src/einvoice/selfTest/options.js';
import { buildSelfTestMessages } from '../src/einvoice/selfTest/selfTest.js';
import { buildEdgeCaseMessages } from './migEdgeCases.js';
import { resolveUserPath } from './resolveUserPath.js';

const COMMON_SCHEMA_NAME = 'GenericType_4.0.xsd';

/** Validates `messages`, which are all of `messageType`, with xmllint. */
async function validateMessages(schemaDirectory, messageType, messages) {
  const schema = await readFile(path.join(schemaDirectory, 'v41', `${messageType}.xsd`), 'utf8');
  const commonSchema = await readFile(path.join(schemaDirectory, 'common', COMMON_SCHEMA_NAME));
  const { valid, errors } = await validateXML({
    xml: messages.map(({ scenarioName, xml }, index) => ({
      fileName: `${index} ${scenarioName}.xml`,
      contents: xml,
    })),
    // xmllint-wasm keeps all files in one directory.
    schema: schema.replace('../common/', ''),
    preload: { fileName: COMMON_SCHEMA_NAME, contents: commonSchema },
  });
  return { valid, errorLines: errors.map((error) => error.rawMessage) };
}

async function main() {
  if (!process.env.MIG_SCHEMA_DIRECTORY) {
    console.log('Skipped: set MIG_SCHEMA_DIRECTORY to the directory that has v41/ and common/.');
    return;
  }
  const schemaDirectory = resolveUserPath(process.env.MIG_SCHEMA_DIRECTORY);
  const now = systemClock.now();
  const exampleOptions = parseSelfTestOptions(['--output-directory', 'unused']);
  const messages = [...buildSelfTestMessages(exampleOptions, now), ...buildEdgeCaseMessages(now)];

  for (const messageType of MESSAGE_TYPES) {
    const typeMessages = messages.filter((message) => message.messageType === messageType);
    const { valid, errorLines } = await validateMessages(
      schemaDirectory,
      messageType,
      typeMessages,
    );
    console.log(`${messageType}: ${typeMessages.length} checked, ${valid ? 'valid' : 'INVALID'}`);
    if (!valid) {
      console.error(errorLines.join('\n'));
      process.exitCode = 1;
    }
  }
}

main().catch((error) => {
  const isSchemaMissing = error.code === 'ENOENT';
  console.error(isSchemaMissing ? `MIG_SCHEMA_DIRECTORY lacks ${error.path}` : error);
  process.exitCode = 1;
});
