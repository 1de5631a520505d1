import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { parseSelfTestOptions } from '../../src/einvoice/selfTest/options.js';
import { formatSendingOrder, writeMessages } from '../../src/einvoice/selfTest/output.js';
import { buildSelfTestMessages } from '../../src/einvoice/selfTest/selfTest.js';
import { parseMessage } from '../factories/messages.js';

const NOW = new Date('2027-01-08T06:00:00Z');

function buildMessages(...args) {
  return buildSelfTestMessages(parseSelfTestOptions(['--output-directory=out', ...args]), NOW);
}

async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'palmtill-self-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

describe('with a seller and ranges given', () => {
  let messages;

  beforeAll(() => {
    messages = buildMessages(
      '--seller-tax-id=04595252',
      '--range=KZ10000000-KZ10001049',
      '--previous-range=KY20000000-KY20000099',
    );
  });

  test('an erased and reissued invoice keeps its number, one message per step', () => {
    const steps = messages
      .filter((message) => message.scenarioName === 'Issue, void, erase, issue again')
      .map(({ step, messageType, number }) => `${step} ${messageType} ${number}`);

    expect(steps).toEqual([
      '1 F0401 KZ10000014',
      '2 F0501 KZ10000014',
      '3 F0701 KZ10000014',
      '4 F0401 KZ10000014',
    ]);
  });

  test('a carrier with a donation has the elements of both', () => {
    const { xml } = messages.find(
      (message) => message.scenarioName === 'Mobile barcode with donation',
    );

    expect(parseMessage(xml).Main).toMatchObject({
      PrintMark: 'N',
      DonateMark: '1',
      CarrierType: '3J0002',
      NPOBAN: '8999',
    });
  });

  test("E0402 reports the seller's range of the previous period", () => {
    expect(parseMessage(messages.at(-1).xml).Main).toMatchObject({
      BranchBan: '04595252',
      YearMonth: '11512',
      InvoiceTrack: 'KY',
    });
  });

  test('the sending order shows the 1,000 invoices on one line', () => {
    expect(formatSendingOrder(messages)).toContain(
      '1     F0401    KZ10000018-KZ10001017  1,000 invoices at once\n2 ',
    );
  });
});

test('a range that is too small is refused with the required count', () => {
  expect(() => buildMessages('--range=AB00000000-AB00000049')).toThrow(
    '--range has 50 numbers, but needs 1019',
  );
});

test('an invalid option is named with its value', () => {
  expect(() => buildMessages('--seller-tax-id=123')).toThrow(
    '--seller-tax-id is "123", but must be 8 digits',
  );
});

test('files are written by step and message type', async () => {
  const directory = await createTemporaryDirectory();

  await writeMessages(directory, [
    { step: 2, messageType: 'F0501', number: 'AB00000013', xml: '' },
  ]);

  expect(await readdir(path.join(directory, 'step-2', 'F0501'))).toEqual([
    '0001_F0501_AB00000013.xml',
  ]);
});

test('an output directory that has files is refused', async () => {
  const directory = await createTemporaryDirectory();
  await writeFile(path.join(directory, 'notes.txt'), '');

  await expect(writeMessages(directory, [])).rejects.toThrow('is not empty');
});
