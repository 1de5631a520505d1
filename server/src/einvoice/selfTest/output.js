import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Writes `step-<n>/<message type>/<file>.xml`. Refuses to mix them with existing files. */
export async function writeMessages(outputDirectory, messages) {
  await mkdir(outputDirectory, { recursive: true });
  if ((await readdir(outputDirectory)).length > 0) {
    throw new Error(`--output-directory ${outputDirectory} is not empty`);
  }
  for (const [index, { step, messageType, number, xml }] of messages.entries()) {
    const directory = path.join(outputDirectory, `step-${step}`, messageType);
    const fileName = `${String(index + 1).padStart(4, '0')}_${messageType}_${number}.xml`;
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, fileName), xml);
  }
}

function formatRow(step, messageType, numbers, scenarioName) {
  return `${String(step).padEnd(6)}${messageType.padEnd(9)}${numbers.padEnd(23)}${scenarioName}`;
}

/** Formats one line per step of each scenario, with its numbers. */
export function formatSendingOrder(messages) {
  const rows = [];
  for (const message of messages) {
    const row = rows.at(-1);
    if (row?.scenarioName === message.scenarioName && row.step === message.step) {
      row.numbers = `${row.number}-${message.number}`;
    } else {
      rows.push({ ...message, numbers: message.number });
    }
  }
  return [
    formatRow('Step', 'Message', 'Numbers', 'Scenario'),
    ...rows.map((row) => formatRow(row.step, row.messageType, row.numbers, row.scenarioName)),
  ].join('\n');
}
