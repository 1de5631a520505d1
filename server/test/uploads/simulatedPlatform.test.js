import { expect, test } from 'vitest';
import { decideOutcome } from '../../dev/turnkey/platform.js';

const DEV_PLATFORM = {
  behavior: { mode: 'accept' },
  acceptedUploadIds: new Map([['F0401/AB00000001', [1]]]),
  allowNumberReuse: true,
};

function buildInvoiceFile(uploadId) {
  return { messageType: 'F0401', uploadId, document: { documentKey: 'F0401/AB00000001' } };
}

test("in development, another account's invoice with the same number is accepted", () => {
  expect(decideOutcome(buildInvoiceFile(2), DEV_PLATFORM).status).toBe('C');
});

test('in development, a second delivery of the same upload is a duplicate', () => {
  expect(decideOutcome(buildInvoiceFile(1), DEV_PLATFORM).errorCode).toBe('E0201');
});

test('in development, the void of a demo invoice that was never sent is accepted', () => {
  const document = { documentKey: 'F0501/KD20150000', prerequisiteKey: 'F0401/KD20150000' };

  const outcome = decideOutcome({ messageType: 'F0501', uploadId: 2, document }, DEV_PLATFORM);

  expect(outcome.status).toBe('C');
});
