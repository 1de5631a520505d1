import { checkAllowances } from './allowances.js';
import { checkNumbers } from './numbers.js';
import { checkReports } from './reports.js';
import { checkSales } from './sales.js';
import { checkStock } from './stock.js';

const CHECKS = [checkSales, checkNumbers, checkStock, checkAllowances, checkReports];

/** Runs every check. Each is an async generator that yields one sentence per violation. */
export async function findViolations(context, phones) {
  const acceptedMessages = await context.backend.turnkey.listAcceptedMessages();
  const violations = [];
  for (const runCheck of CHECKS) {
    for await (const violation of runCheck({ ...context, phones, acceptedMessages })) {
      violations.push(violation);
    }
  }
  return violations;
}
