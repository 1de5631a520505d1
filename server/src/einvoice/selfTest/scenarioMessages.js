import { randomInt, randomUUID } from 'node:crypto';
import { buildAllowance, buildInvoice, toPendingInvoice } from '@palmtill/domain';
import { buildMessage } from '../messages/buildMessage.js';

/** Builds the messages of one invoice of `scenario`. Each `step` waits for the one before it. */
export function buildScenarioMessages(scenario, { seller, number, now }) {
  const store = { ...seller, taxType: 'taxable', ...scenario.taxFields };
  const voidRecord = { at: now, reason: '測試作廢' };
  const invoice = toPendingInvoice(
    buildInvoice(
      { id: randomUUID(), paymentMethod: 'cash', ...scenario.sale },
      { store, number, randomCode: String(randomInt(10_000)).padStart(4, '0'), issuedAt: now },
    ),
    { voidRecord },
  );
  const allowance = { ...buildAllowance(invoice, scenario.refunds), at: now, voidRecord };
  const erasure = { at: now, reason: '測試註銷' };

  return scenario.messageTypes.map((messageType, index) => ({
    step: index + 1,
    scenarioName: scenario.name,
    messageType,
    number,
    xml: buildMessage(messageType, { store, invoice, allowance, erasure }),
  }));
}
