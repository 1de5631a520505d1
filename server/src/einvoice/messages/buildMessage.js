import { buildAllowanceMessage } from './allowanceMessage.js';
import { buildInvoiceMessage } from './invoiceMessage.js';
import { buildUnusedNumbersMessage } from './unusedNumbersMessage.js';
import {
  buildAllowanceVoidMessage,
  buildErasureMessage,
  buildInvoiceVoidMessage,
} from './voidMessages.js';

const MESSAGE_BUILDERS = {
  F0401: buildInvoiceMessage,
  F0501: buildInvoiceVoidMessage,
  F0701: buildErasureMessage,
  G0401: buildAllowanceMessage,
  G0501: buildAllowanceVoidMessage,
  E0402: buildUnusedNumbersMessage,
};

export const MESSAGE_TYPES = Object.keys(MESSAGE_BUILDERS);

/**
 * Returns the XML of one message. `content` has the `store` and, as `messageType` requires, the
 * `invoice`, `allowance`, `erasure` or `report`.
 */
export function buildMessage(messageType, content) {
  return MESSAGE_BUILDERS[messageType](content);
}
